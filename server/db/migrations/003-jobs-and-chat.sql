create table jobs (
  id uuid primary key default gen_random_uuid(),
  employer_id uuid references users on delete set null,
  title text not null,
  workplace text not null,
  description text not null,
  schedule text not null,
  source_lang text not null,
  -- Raised by every edit of translated text; translations are keyed by it.
  revision integer not null default 1,
  area text not null,
  address text,
  lat double precision,
  lng double precision,
  hourly_pay_krw integer not null check (hourly_pay_krw > 0),
  job_type text not null
    check (job_type in ('restaurant', 'cafe', 'convenience_store', 'delivery', 'other')),
  slots integer not null check (slots > 0),
  filled_count integer not null default 0,
  closes_at date not null,
  closed_at timestamptz(3),
  taken_down_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  check (filled_count between 0 and slots),
  check ((lat is null) = (lng is null))
);
create index on jobs (employer_id, created_at, id);
create index on jobs (closes_at) where closed_at is null;

-- Each list index holds every filter column, so rows are filtered without reading the table.
create index jobs_open_by_time
  on jobs (created_at, id, hourly_pay_krw, closes_at, area, job_type) where closed_at is null;
create index jobs_open_by_area
  on jobs (area, job_type, hourly_pay_krw, closes_at, created_at, id) where closed_at is null;
create index jobs_open_by_type
  on jobs (job_type, hourly_pay_krw, closes_at, area, created_at, id) where closed_at is null;
create index jobs_open_by_pay
  on jobs (hourly_pay_krw, closes_at, area, job_type, created_at, id) where closed_at is null;

create table chat_channels (
  id uuid primary key default gen_random_uuid(),
  job_id uuid not null references jobs,
  applicant_id uuid references users on delete set null,
  employer_id uuid references users on delete set null,
  last_seq integer not null default 0,
  last_message_at timestamptz(3),
  unique (applicant_id, job_id)
);
create index on chat_channels (employer_id);

create table chat_members (
  channel_id uuid not null references chat_channels on delete cascade,
  user_id uuid not null references users on delete cascade,
  read_seq integer not null default 0,
  unread_count integer not null default 0,
  -- When the e-mail about unread messages is due; null once they are read or it is queued.
  remind_at timestamptz(3),
  -- The sort key of the chat list: the time of the last message, or of the application.
  active_at timestamptz(3) not null default now(),
  primary key (channel_id, user_id)
);
create index on chat_members (user_id, active_at, channel_id);
create index on chat_members (user_id) where unread_count > 0;
create index on chat_members (remind_at) where remind_at is not null;

create table applications (
  id uuid primary key default gen_random_uuid(),
  job_id uuid not null references jobs,
  applicant_id uuid not null references users,
  channel_id uuid not null references chat_channels,
  message text not null,
  source_lang text not null,
  share_phone boolean not null default false,
  phone text,
  via_premium boolean not null default false,
  state text not null default 'submitted'
    check (state in ('submitted', 'viewed', 'accepted', 'rejected', 'withdrawn')),
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now(),
  check (phone is null or (share_phone and state <> 'withdrawn'))
);
create unique index applications_one_per_job on applications (job_id, applicant_id)
  where state <> 'withdrawn';
create index on applications (job_id, created_at, id) include (state);
create index on applications (job_id) where state = 'submitted';
create index on applications (applicant_id, created_at, id);
create index on applications (channel_id, created_at);

create table messages (
  id uuid primary key default gen_random_uuid(),
  channel_id uuid not null references chat_channels on delete cascade,
  seq integer not null,
  sender_id uuid references users on delete set null,
  client_id text not null,
  text text,
  image_url text,
  source_lang text not null,
  created_at timestamptz(3) not null default now(),
  unique (channel_id, seq),
  unique (sender_id, channel_id, client_id)
);
