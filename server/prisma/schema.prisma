// The SQL in ../migrations makes the tables. These models only describe them to Prisma's client.

generator client {
  provider = "prisma-client"
  output   = "../src/generated/prisma"
}

datasource db {
  provider = "postgresql"
}

model DemoState {
  key   String @id
  value String

  @@map("demo_state")
}

model Term {
  id             String    @id
  name           String
  start          DateTime  @map("start_date") @db.Date
  end            DateTime  @map("end_date") @db.Date
  attendanceFrom DateTime? @map("attendance_from") @db.Date

  @@map("terms")
}

model BlockTime {
  blockNo Int    @id @map("block_no") @db.SmallInt
  start   String @map("start_time")
  end     String @map("end_time")

  @@map("block_times")
}

model Holiday {
  id        String   @id @default(uuid())
  date      DateTime @unique @db.Date
  localName String   @map("local_name")

  @@map("holidays")
}

model Staff {
  id             String   @id
  username       String   @unique
  name           String
  staffNumber    String   @map("staff_number")
  unit           String
  role           String
  cardValidUntil DateTime @map("card_valid_until") @db.Date
  photoUrl       String   @default("") @map("photo_url")
  active         Boolean  @default(true)

  @@map("staff")
}

model Student {
  id          String  @id
  familyNames String  @map("family_names")
  givenNames  String  @map("given_names")
  username    String?

  @@map("students")
}

model Session {
  id          String   @id @default(uuid())
  staffId     String   @map("staff_id")
  generation  Int      @default(0)
  idKeyId     String   @unique @map("id_key_id")
  idKeySecret String   @map("id_key_secret")
  expiresAt   DateTime @map("expires_at") @db.Timestamptz

  @@map("sessions")
}

model FailedAttempt {
  id       BigInt   @id @default(autoincrement())
  kind     String
  subject  String
  failedAt DateTime @map("failed_at") @db.Timestamptz

  @@map("failed_attempts")
}
