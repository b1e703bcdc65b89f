// Turns an imported font into its absolute path, as Vite turns it into a URL.
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
