// An app's timers die with its process. Here, those of its caches would keep Jest waiting.
const { setTimeout: start } = globalThis;
const timers = [];

globalThis.setTimeout = (...request) => {
  timers.push(start(...request));
  return timers.at(-1);
};

afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
