/** A row of `staff` in the contract's shape. */
export const STAFF_COLUMNS = `staff.id, staff.username AS "identityId", staff.name,
  staff.staff_number AS "staffNumber", staff.unit, staff.role, staff.photo_url AS "photoUrl",
  staff.card_valid_until AS "cardValidUntil"`;
