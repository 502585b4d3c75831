import DataLoader from 'dataloader';
import type {Pool, PoolClient, QueryResultRow} from 'pg';

/** With larger batches, every request waits on one statement while the process is idle. */
const MAX_BATCH_SIZE = 16;

/** SQL text and its bound values, as the `sql` template tag produces them. */
export interface Statement {
  text: string;
  values: unknown[];
}

interface QueryOptions {
  /** Prepares the statement once per connection. Its text must never vary. */
  name?: string;
  timeoutMs?: number;
}

/** One statement that serves several inputs. It returns one output per input, in order. */
export type BatchQuery<Input, Output> = (
  db: Database,
  inputs: readonly Input[],
) => Promise<Output[]>;

/** The pool, or one transaction on it. */
export abstract class Database {
  protected abstract readonly client: Pool | PoolClient;

  /** Runs `work` in a transaction. A nested call joins the outer transaction. */
  abstract transaction<Result>(
    work: (db: Database) => Promise<Result>,
  ): Promise<Result>;

  /** Runs `callback` once the writes so far are committed; never after a rollback. */
  abstract afterCommit(callback: () => void): void;

  /**
   * Runs `query` for one input. Outside a transaction, the calls of one event-loop turn share a
   * statement, so a busier server makes fewer round trips and commits per request.
   */
  abstract runBatched<Input, Output>(
    query: BatchQuery<Input, Output>,
    input: Input,
  ): Promise<Output>;

  async query<Row extends QueryResultRow>(
    {text, values}: Statement,
    {name, timeoutMs}: QueryOptions = {},
  ): Promise<Row[]> {
    const config = {text, values, name, query_timeout: timeoutMs};
    const result = await this.client.query<Row>(config);
    return result.rows;
  }

  async queryFirst<Row extends QueryResultRow>(
    statement: Statement,
    options?: QueryOptions,
  ): Promise<Row | undefined> {
    const [row] = await this.query<Row>(statement, options);
    return row;
  }

  /** For statements that always return a row. */
  async queryOne<Row extends QueryResultRow>(
    statement: Statement,
    options?: QueryOptions,
  ): Promise<Row> {
    const [row] = await this.query<Row>(statement, options);
    if (!row)
      throw new Error(`Expected one row, got none from: ${statement.text}`);
    return row;
  }
}

class TransactionDatabase extends Database {
  protected readonly client: PoolClient;
  readonly commitCallbacks: (() => void)[] = [];

  constructor(client: PoolClient) {
    super();
    this.client = client;
  }

  transaction<Result>(
    work: (db: Database) => Promise<Result>,
  ): Promise<Result> {
    return work(this);
  }

  afterCommit(callback: () => void) {
    this.commitCallbacks.push(callback);
  }

  async runBatched<Input, Output>(
    query: BatchQuery<Input, Output>,
    input: Input,
  ): Promise<Output> {
    const [output] = await query(this, [input]);
    return output as Output;
  }
}

class PoolDatabase extends Database {
  protected readonly client: Pool;
  private readonly loaders = new Map<unknown, DataLoader<unknown, unknown>>();

  constructor(pool: Pool) {
    super();
    this.client = pool;
  }

  async transaction<Result>(work: (db: Database) => Promise<Result>) {
    const client = await this.client.connect();
    const db = new TransactionDatabase(client);
    let result: Result;
    try {
      await client.query('BEGIN');
      result = await work(db);
      await client.query('COMMIT');
    } catch (error) {
      // Releasing with an error destroys a connection that could not roll back.
      await client
        .query('ROLLBACK')
        .then(() => client.release(), client.release);
      throw error;
    }
    client.release();
    for (const callback of db.commitCallbacks) callback();
    return result;
  }

  afterCommit(callback: () => void) {
    callback();
  }

  runBatched<Input, Output>(
    query: BatchQuery<Input, Output>,
    input: Input,
  ): Promise<Output> {
    let loader = this.loaders.get(query) as
      DataLoader<Input, Output> | undefined;
    if (!loader) {
      loader = new DataLoader(inputs => query(this, inputs), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
      });
      this.loaders.set(query, loader);
    }
    return loader.load(input);
  }
}

export function createDatabase(pool: Pool): Database {
  return new PoolDatabase(pool);
}
