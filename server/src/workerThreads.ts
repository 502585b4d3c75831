/** Node's arguments for a worker thread, which does not inherit the main thread's TypeScript loader. */
export const WORKER_EXEC_ARGV = ['--require', require.resolve('tsx/cjs')];
