/** Returns a function that runs async tasks one at a time, in the order of its calls. */
export function createSerialRunner() {
  let lastTask = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
