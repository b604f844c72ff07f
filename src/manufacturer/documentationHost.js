/** The host that serves the catalog's documents over HTTPS. A reserved name until the manufacturer supplies one. */
export const DOCUMENTATION_HOST = 'docs.ferrule.example';
