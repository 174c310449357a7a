create table posts (
  id uuid primary key default gen_random_uuid(),
  author_id uuid not null references users on delete cascade,
  board text not null check (board in ('lodging', 'trade', 'life')),
  title text not null,
  body text not null,
  source_lang text not null,
  -- Raised by every edit of translated text; translations are keyed by it.
  revision integer not null default 1,
  price_krw integer check (price_krw >= 0),
  is_sold boolean not null default false,
  photo_urls text[] not null default '{}',
  hidden boolean not null default false,
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now(),
  check (board = 'trade' or (price_krw is null and not is_sold))
);
create index on posts (created_at, id);
create index on posts (board, created_at, id);
create index on posts (author_id, created_at, id);

create table comments (
  id uuid primary key default gen_random_uuid(),
  post_id uuid not null references posts on delete cascade,
  author_id uuid not null references users on delete cascade,
  body text not null,
  source_lang text not null,
  hidden boolean not null default false,
  created_at timestamptz(3) not null default now()
);
create index on comments (post_id, created_at, id) include (author_id, hidden);
create index on comments (author_id);

-- A photo belongs to at most one post or chat, which decides who may load it.
create table uploads (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  post_id uuid references posts on delete cascade,
  channel_id uuid references chat_channels on delete cascade,
  image bytea not null,
  thumbnail bytea not null,
  created_at timestamptz(3) not null default now(),
  check (post_id is null or channel_id is null)
);
create index on uploads (owner_id);
create index on uploads (post_id) where post_id is not null;
create index on uploads (channel_id) where channel_id is not null;
create index on uploads (created_at) where post_id is null and channel_id is null;

-- The generated columns give the polymorphic reference real foreign keys.
create table reports (
  id uuid primary key default gen_random_uuid(),
  target_type text not null check (target_type in ('post', 'comment', 'job', 'user')),
  target_id uuid not null,
  -- A report outlives its reporter, so that the content it hid stays in the review queue.
  reporter_id uuid references users on delete set null,
  reason text not null,
  resolved_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  post_id uuid references posts on delete cascade
    generated always as (case when target_type = 'post' then target_id end) stored,
  comment_id uuid references comments on delete cascade
    generated always as (case when target_type = 'comment' then target_id end) stored,
  job_id uuid references jobs on delete cascade
    generated always as (case when target_type = 'job' then target_id end) stored,
  user_id uuid references users on delete cascade
    generated always as (case when target_type = 'user' then target_id end) stored,
  unique (target_id, reporter_id)
);
create index on reports (created_at, id) where resolved_at is null;
create index on reports (reporter_id);
create index on reports (post_id) where post_id is not null;
create index on reports (comment_id) where comment_id is not null;
create index on reports (job_id) where job_id is not null;
create index on reports (user_id) where user_id is not null;

create table translations (
  record_type text not null
    check (record_type in ('post', 'comment', 'job', 'application', 'message')),
  record_id uuid not null,
  lang text not null,
  revision integer not null default 1,
  -- Null while the process that holds the lease is calling the provider.
  fields jsonb,
  lease_expires_at timestamptz(3),
  post_id uuid references posts on delete cascade
    generated always as (case when record_type = 'post' then record_id end) stored,
  comment_id uuid references comments on delete cascade
    generated always as (case when record_type = 'comment' then record_id end) stored,
  job_id uuid references jobs on delete cascade
    generated always as (case when record_type = 'job' then record_id end) stored,
  application_id uuid references applications on delete cascade
    generated always as (case when record_type = 'application' then record_id end) stored,
  message_id uuid references messages on delete cascade
    generated always as (case when record_type = 'message' then record_id end) stored,
  primary key (record_id, lang, revision),
  check ((fields is null) <> (lease_expires_at is null))
);
create index on translations (post_id) where post_id is not null;
create index on translations (comment_id) where comment_id is not null;
create index on translations (job_id) where job_id is not null;
create index on translations (application_id) where application_id is not null;
create index on translations (message_id) where message_id is not null;
