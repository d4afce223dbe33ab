export function createSecretsStandIn() {
  const entries = new Map();
  return {
    entries,
    get: async (name) => entries.get(name) ?? null,
    async set(name, value) {
      entries.set(name, value);
    },
    async remove(name) {
      entries.delete(name);
    },
  };
}
