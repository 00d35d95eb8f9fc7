export * from "./backup";
export * from "./DataError";
export * from "./records";
export * from "./routines";
