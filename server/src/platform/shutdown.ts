/** Stops gracefully on Ctrl-C or SIGTERM. Repeats are ignored, since npm passes on what the terminal sent too. */
export function stopOnSignal(stop: () => Promise<void>) {
  let stopped: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => {
      stopped ??= stop().then(() => process.exit(0));
    });
  }
}
