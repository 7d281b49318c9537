export async function registerConsoleFiles() {}
