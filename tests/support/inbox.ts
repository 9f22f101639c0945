/** Gives every account messages about "Film 1" and upwards, which all open the one title. */
export function fillInbox(world, count, titleId = 1) {
  return world.query(`
    insert into notifications (user_id, event, kind, details, created_at)
    select id, n, 'release', jsonb_build_object('titleId', ${titleId}, 'name', 'Film ' || n), '2027-01-05'
    from users, generate_series(1, ${count}) n order by n`);
}
