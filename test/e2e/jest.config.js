module.exports = { testTimeout: 180_000, transform: {}, maxWorkers: 1 };
