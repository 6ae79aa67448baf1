type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result | void>;

/** A queue that runs each task after the one before it. A failure is logged, and holds up no other. */
export function takingTurns(): InTurn {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task).catch(console.warn);
    lastTask = result;
    return result;
  };
}
