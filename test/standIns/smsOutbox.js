/** Creates an SMS sender that records each message, and passes it to `onMessage`. */
export function createSmsOutbox(onMessage = () => {}) {
  const messages = [];
  return {
    messages,
    async send(message) {
      messages.push(message);
      onMessage(message);
    },
    getLatestCode(phone) {
      return messages.findLast((message) => message.phone === phone)?.code;
    },
  };
}
