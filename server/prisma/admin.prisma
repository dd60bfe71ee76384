model Admin {
  username     String @id
  passwordHash String @map("password_hash")
  role         String

  @@map("admins")
}
