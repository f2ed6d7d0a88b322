import type { TestForm } from "@/lib/preview/test-form";

export interface TestFieldProps {
  form: TestForm;
  onChange: (update: Partial<TestForm>) => void;
}
