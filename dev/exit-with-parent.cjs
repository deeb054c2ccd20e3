// Loaded into a forked tool, so that it ends with its parent, even one ended by SIGKILL.
process.on('disconnect', () => process.exit());
process.channel?.unref();
