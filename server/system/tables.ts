export interface SystemTables {
  serverSecrets: { name: string; value: string };
  idempotencyKeys: { userId: string; key: string };
}
