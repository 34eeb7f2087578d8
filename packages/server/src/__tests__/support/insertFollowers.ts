// A query that inserts $2 users who follow the user with the id $1.

export const INSERT_FOLLOWERS_QUERY = `
  with followers as (
    insert into users (email, created_at)
    select gen_random_uuid() || '@example.org', now() from generate_series(1, $2)
    returning id
  )
  insert into follows (user_id, target_type, person_id, created_at)
  select id, 'person', $1, now() from followers
`;
