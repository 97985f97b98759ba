// SWR's retry timers and the API client's timeout outlive the screen that started them. They would
// fire after the environment is torn down and keep the process from exiting.
const setRealTimeout = globalThis.setTimeout;
const timers: ReturnType<typeof setTimeout>[] = [];

globalThis.setTimeout = new Proxy(setRealTimeout, {
  apply(target, thisArgument, parameters) {
    const timer = Reflect.apply(target, thisArgument, parameters);
    timers.push(timer);
    return timer;
  },
});

export function clearPendingTimers(): void {
  timers.splice(0).forEach((timer) => clearTimeout(timer));
}
