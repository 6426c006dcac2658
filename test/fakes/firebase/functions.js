// Stands in for the part of `firebase/functions` that the app uses. `functions` is a FakeFunctions.

export class FakeFunctions {
  /** By callable name. A callable without a handler succeeds and changes nothing. */
  handlers = {};
  calls = [];

  /** The input of each call of `name`, oldest first. */
  getInputs(name) {
    return this.calls.filter((call) => call.name === name).map(({ input }) => input);
  }
}

export function httpsCallable(functions, name) {
  return async (input) => {
    functions.calls.push({ name, input });
    await new Promise((resolve) => setTimeout(resolve));
    return { data: (await functions.handlers[name]?.(input)) ?? {} };
  };
}
