// PLACEHOLDER: the owner replaces this file.
export function createCatalog(_dependencies: unknown): any {
  return {
    videoSearch: {},
    createMaintenanceJob: () => ({ name: 'catalog', intervalMs: 60000, run: async () => {} })
  }
}
