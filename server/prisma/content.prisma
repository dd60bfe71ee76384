// What the back office publishes.

model News {
  id           String    @id @default(uuid())
  title        String
  body         String
  sourcePortal String    @map("source_portal")
  sourceRef    String    @map("source_ref")
  publishedAt  DateTime  @map("published_at") @db.Timestamptz
  validated    Boolean   @default(false)
  dueAt        DateTime? @map("due_at") @db.Timestamptz
  failures     Int       @default(0)
  version      Int       @default(0)

  @@map("news")
}

model Link {
  id            String  @id @default(uuid())
  group         String  @map("group_name")
  title         String
  url           String
  authenticated Boolean

  @@map("links")
}

model LinkTicket {
  ticket    String   @id
  sessionId String   @map("session_id")
  service   String
  expiresAt DateTime @map("expires_at") @db.Timestamptz

  @@map("link_tickets")
}

model Event {
  id          String   @id @default(uuid())
  title       String
  description String
  start       DateTime @map("starts_at") @db.Timestamptz
  place       String

  @@map("events")
}

model OutreachActivity {
  id             String   @id @default(uuid())
  title          String
  description    String
  start          DateTime @map("starts_at") @db.Timestamptz
  end            DateTime @map("ends_at") @db.Timestamptz
  place          String
  capacity       Int
  participantIds String[] @default([]) @map("participant_ids")

  @@map("outreach_activities")
}

model PointOfInterest {
  id          String @id @default(uuid())
  name        String
  type        String
  campus      String
  lat         Float
  lng         Float
  addressText String @map("address_text")

  @@map("points_of_interest")
}

model MenuWeek {
  id        String   @id @default(uuid())
  siteName  String   @map("site_name")
  weekStart DateTime @map("week_start") @db.Date
  days      Json

  @@unique([siteName, weekStart])
  @@map("menu_weeks")
}
