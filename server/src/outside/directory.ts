/** The university's directory of accounts. */
export interface Directory {
  /** Whether the password is the account's. Throws `directory_unavailable` when it cannot tell. */
  verify(username: string, password: string): Promise<boolean>;
}
