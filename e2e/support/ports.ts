const FIRST_PORT = Number(process.env.E2E_FIRST_PORT ?? 8100);

export const PREVIEW_PORT = FIRST_PORT;
export const API_PORT = FIRST_PORT + 1;
export const IN_MEMORY_API_PORT = FIRST_PORT + 3;
