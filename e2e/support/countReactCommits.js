function installHook() {
  globalThis.reactCommitCount = 0;
  // React reports every commit to this hook. Fast Refresh wraps it and keeps calling it.
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    renderers: new Map(),
    supportsFiber: true,
    inject: () => 1,
    onScheduleFiberRoot() {},
    onCommitFiberUnmount() {},
    onCommitFiberRoot() {
      globalThis.reactCommitCount += 1;
    },
  };
}

/** Call before `app.launch()`. */
function installReactCommitCounter(page) {
  return page.addInitScript(installHook);
}

/** Returns the number of React commits in `page` while `action` ran. */
async function countReactCommits(page, action) {
  const readCount = () => page.evaluate(() => globalThis.reactCommitCount);
  const initialCount = await readCount();
  if (!initialCount) throw new Error('No commit was recorded: call installReactCommitCounter before launch.');
  await action();
  return (await readCount()) - initialCount;
}

module.exports = { countReactCommits, installReactCommitCounter };
