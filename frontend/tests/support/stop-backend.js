module.exports = async function stopBackend() {
  globalThis.backend.disconnect();
};
