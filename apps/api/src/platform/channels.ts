import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@car-auction/rules/time";
import pg from "pg";
import { type Context, perServer, type Tx } from "./context";

const PG_CHANNEL = "car_auction";
const MISSED = Symbol("missed");

const emitterOf = perServer(() => new EventEmitter().setMaxListeners(0));

export interface Channel<Message> {
  /** Reaches every server once the transaction commits. Keep a message under 7,000 bytes. */
  send(tx: Tx, message: Message): void;
  /** Returns the function that stops listening. */
  listen(ctx: Context, onMessage: (message: Message) => unknown): () => void;
}

const outboxes = new WeakMap<Tx["connection"], { owner: Tx["afterCommit"]; payloads: string[] }>();

function queueForOtherServers(tx: Tx, payload: string): void {
  const outbox = outboxes.get(tx.connection);
  if (outbox?.owner === tx.afterCommit) {
    outbox.payloads.push(payload);
    return;
  }
  const payloads = [payload];
  outboxes.set(tx.connection, { owner: tx.afterCommit, payloads });
  tx.beforeCommit(() =>
    tx.connection.query("SELECT pg_notify($1, payload) FROM unnest($2::text[]) payload", [
      PG_CHANNEL,
      payloads,
    ]),
  );
}

function subscribe<Message>(
  ctx: Context,
  name: string | symbol,
  onMessage: (message: Message) => unknown,
): () => void {
  const listener = async (message: Message): Promise<void> => {
    try {
      await onMessage(message);
    } catch (err) {
      ctx.log.error({ err, channel: String(name) }, "listener failed");
    }
  };
  emitterOf(ctx).on(name, listener);
  return () => emitterOf(ctx).off(name, listener);
}

/** Hints that keep each server's caches and streams fresh. Anything durable is a job instead. */
export function defineChannel<Message>(name: string): Channel<Message> {
  return {
    send(tx, message) {
      tx.afterCommit(() => emitterOf(tx).emit(name, message));
      if (tx.config.DATABASE_URL) {
        queueForOtherServers(tx, JSON.stringify({ from: tx.server.id, name, message }));
      }
    },
    listen: (ctx, onMessage) => subscribe(ctx, name, onMessage),
  };
}

/** Called after a gap in which other servers' messages may have been lost: reload what is cached. */
export function onMissedMessages(ctx: Context, catchUp: () => unknown): () => void {
  return subscribe(ctx, MISSED, catchUp);
}

/** Relays other servers' messages from PostgreSQL, reconnecting for as long as this one runs. */
export async function hearOtherServers(ctx: Context): Promise<void> {
  const { server, config, log } = ctx;
  let client: pg.Client;

  const connect = async (): Promise<void> => {
    client = new pg.Client({ connectionString: config.DATABASE_URL, keepAlive: true });
    client.on("error", (err) => log.warn({ err }, "lost the database's event connection"));
    client.on("notification", ({ payload = "{}" }) => {
      const { from, name, message } = JSON.parse(payload);
      if (from !== server.id) emitterOf(ctx).emit(name, message);
    });
    await client.connect();
    await client.query(`LISTEN ${PG_CHANNEL}`);
    client.once("end", reconnect);
  };
  const reconnect = async (): Promise<void> => {
    while (!server.stopping.aborted) {
      try {
        await connect();
        emitterOf(ctx).emit(MISSED);
        return;
      } catch {
        await sleep(SECOND);
      }
    }
  };

  await connect();
  server.onStop(() => client.end());
}
