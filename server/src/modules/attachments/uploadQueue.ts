import PQueue from 'p-queue';

/**
 * Runs the transactions of uploads, whose inserts are slow, so that they cannot occupy the whole
 * connection pool. Read the request's body first: a slow client must not hold a slot.
 */
export const uploadQueue = new PQueue({ concurrency: 2 });
