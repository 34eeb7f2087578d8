// Terminates a server process's first worker thread once it reports that it is
// ready, which is when it receives its first task.

process.once('worker', worker => {
  worker.once('message', () => worker.terminate());
});
