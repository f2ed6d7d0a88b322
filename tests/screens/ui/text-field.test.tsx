import { act, fireEvent, screen } from "expo-router/testing-library";
import { createRef } from "react";
import { Controller, useForm } from "react-hook-form";

import { Button, TextField } from "@/components/ui";
import { renderRoutes } from "@/tests/screens/support/render-routes";

function NameForm({ onSubmit }) {
  const { control, handleSubmit } = useForm({ defaultValues: { name: "" }, mode: "onBlur" });
  return (
    <>
      <Controller
        control={control}
        name="name"
        rules={{ required: "Enter a name" }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Name"
            hint="Shown in your history"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
          />
        )}
      />
      <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
    </>
  );
}

describe("TextField", () => {
  it("passes typed text to its form", async () => {
    const onSubmit = jest.fn();
    await renderRoutes({ index: () => <NameForm onSubmit={onSubmit} /> });

    fireEvent.changeText(screen.getByLabelText("Name"), "Block spam");
    await act(async () => fireEvent.press(screen.getByRole("button", { name: "Save" })));

    expect(onSubmit).toHaveBeenCalledWith({ name: "Block spam" });
  });

  it("replaces its hint with the validation error", async () => {
    await renderRoutes({ index: () => <NameForm /> });
    expect(screen.getByText("Shown in your history")).toBeOnTheScreen();

    fireEvent(screen.getByLabelText("Name"), "blur");

    expect(await screen.findByRole("alert", { name: "Enter a name" })).toBeOnTheScreen();
    expect(screen.queryByText("Shown in your history")).toBeNull();
  });

  it("focuses the input when its label is pressed", async () => {
    const inputRef = createRef();
    await renderRoutes({ index: () => <TextField ref={inputRef} label="Name" /> });
    const focus = jest.spyOn(inputRef.current, "focus").mockClear();

    fireEvent.press(screen.getByText("Name"));

    expect(focus).toHaveBeenCalledTimes(1);
  });
});
