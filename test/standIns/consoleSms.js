/** An SMS_MODULE that prints each message as a line of JSON. */
export default {
  async send(message) {
    console.log(JSON.stringify({ sms: message }));
  },
};
