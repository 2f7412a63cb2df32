/**
 * Remote push, with no vendor chosen. An entry point may supply it as
 * `services.push`; index.js supplies none, and the app works without it.
 *
 * @typedef {object} PushService
 * @property {(token: string) => Promise<void>} register Starts delivery to the
 *   installation that `token` identifies on the server.
 * @property {(handler: (message: PushMessage) => void) => () => void} onMessage
 *   Subscribes `handler`, and returns the function that unsubscribes it.
 * @property {() => Promise<void>} unregister Stops delivery.
 */

/**
 * @typedef {object} PushMessage
 * @property {string} id The notification's id.
 * @property {string} title
 * @property {string} [body]
 * @property {Record<string, string>} data Identifies the record to open.
 */

export {};
