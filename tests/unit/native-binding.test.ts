import { readFileSync } from "node:fs";

import ts from "typescript";
import { describe, expect, it } from "vitest";

import { CALL_TASK_NAME } from "@/modules/call-control/src/call-task-name";

const KOTLIN_DIRECTORY = "modules/call-control/android/src/main/java/expo/modules/callcontrol";

function readKotlin(path) {
  return readFileSync(`${KOTLIN_DIRECTORY}/${path}`, "utf8");
}

function parseTypeScript(path) {
  return ts.createSourceFile(path, readFileSync(path, "utf8"), ts.ScriptTarget.Latest, true);
}

function findDeclaration(path, name) {
  return parseTypeScript(path).statements.find((statement) => statement.name?.text === name);
}

function listKotlinFunctions() {
  const definitions = readKotlin("CallControlModule.kt").matchAll(
    /^ *(Async)?Function\("(\w+)"\)(?: Coroutine)? \{(?:([^\n{]*?)->)?/gm,
  );
  return [...definitions].map(([, asyncMarker, name, parameterList = ""]) => ({
    name,
    isAsync: asyncMarker !== undefined,
    parameters: [...parameterList.matchAll(/(\w+): (?!Promise)/g)].map((match) => match[1]),
  }));
}

function listBindingFunctions() {
  const methods = [
    ...findDeclaration("lib/services/call-control.ts", "CallControl").members,
    ...findDeclaration("modules/call-control/src/call-control.types.ts", "CallControlModule")
      .members,
  ];
  return methods.map((method) => ({
    name: method.name.text,
    isAsync: method.type.getText().startsWith("Promise<"),
    parameters: method.parameters.map((parameter) => parameter.name.text),
  }));
}

function indexByName(functions) {
  return Object.fromEntries(functions.map(({ name, ...signature }) => [name, signature]));
}

function listKotlinEnumValues(path, enumName) {
  const [, body] = new RegExp(`enum class ${enumName}\\(.*?\\{(.*?)\\}`, "s").exec(
    readKotlin(path),
  );
  return [...body.matchAll(/\("(\w+)"\)/g)].map((match) => match[1]);
}

function listUnionValues(path, typeName) {
  return findDeclaration(path, typeName).type.types.map((member) => member.literal.text);
}

describe("the CallControl binding", () => {
  it("declares each Kotlin function with its name, kind and parameters", () => {
    expect(indexByName(listBindingFunctions())).toEqual(indexByName(listKotlinFunctions()));
  });

  it("declares the parameters of each Coroutine lambda, which is ambiguous otherwise", () => {
    expect(readKotlin("CallControlModule.kt")).not.toMatch(/Coroutine \{(?![^\n{]*->)/);
  });

  it("requires the module by its Kotlin name", () => {
    const [, moduleName] = /^ *Name\("(\w+)"\)/m.exec(readKotlin("CallControlModule.kt"));

    expect(readFileSync("modules/call-control/src/call-control-module.ts", "utf8")).toContain(
      `("${moduleName}")`,
    );
  });

  it("names the task that Kotlin starts", () => {
    expect(readKotlin("telecom/HeadlessTaskLauncher.kt")).toContain(
      `const val CALL_TASK_NAME = "${CALL_TASK_NAME}"`,
    );
  });

  it.each([
    ["CallDirection", "lib/services/call-control.ts", "core/CallRequest.kt"],
    ["VerificationStatus", "lib/services/call-control.ts", "core/CallRequest.kt"],
    ["BypassReason", "lib/services/call-control.ts", "core/CallRequest.kt"],
    ["ResponseStatus", "lib/services/call-control.ts", "core/CallResponse.kt"],
    ["RoleName", "modules/call-control/src/call-control.types.ts", "device/Roles.kt"],
    ["RoleStatus", "modules/call-control/src/call-control.types.ts", "device/Roles.kt"],
  ])("has the same %s values as Kotlin", (typeName, typeScriptPath, kotlinPath) => {
    expect(listUnionValues(typeScriptPath, typeName).sort()).toEqual(
      listKotlinEnumValues(kotlinPath, typeName).sort(),
    );
  });
});
