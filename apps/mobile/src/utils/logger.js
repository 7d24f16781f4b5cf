export const logger = {
  error(message, error) {
    console.error(`[upcurl] ${message}`, error);
  },
};
