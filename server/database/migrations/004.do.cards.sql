create type card_status as enum ('open', 'done', 'cancelled');
create type move_kind as enum ('create', 'move', 'cancel', 'reopen', 'undo');

create table cards (
	id uuid primary key,
	workshop_id uuid not null,
	board_id uuid not null references boards on delete cascade,
	number int not null,
	title text not null,
	customer text not null default '',
	customer_phone text not null default '',
	customer_note text not null default '',
	-- A finished card keeps its last stage and holder, and with them its readers.
	stage_id uuid not null,
	holder_id uuid references users,
	"values" jsonb not null default '{}',
	qr_token text not null unique check (length(qr_token) = 22),
	status card_status not null default 'open',
	version int not null default 1,
	created_at timestamptz not null default request.now(),
	updated_at timestamptz not null default request.now(),
	closed_at timestamptz,
	closed_order bigint,
	-- Kept by a trigger: the current stage's deadline, when it came into force, and the card as a
	-- board lists it, so that loading a board only joins text.
	due_at timestamptz,
	due_since timestamptz,
	summary text not null,
	unique (workshop_id, number)
);
create index open_cards on cards (board_id) where status = 'open';
create index finished_cards on cards (board_id, stage_id, closed_order) where status <> 'open';
create index open_deadlines on cards (due_at) where status = 'open' and due_at is not null;
create index held_cards on cards (holder_id, board_id, closed_order) where holder_id is not null;

-- Number, title and customer without case or accents. Apart from cards, so a search reads little.
create table card_texts (
	card_id uuid primary key references cards on delete cascade,
	workshop_id uuid not null,
	number int not null,
	text text not null
);
create index on card_texts (workshop_id, number);

-- The workshop, and every pair of letters within a word, as numbers. It does the work of
-- pg_trgm for any script, and on a server that lacks that extension.
create function search_keys(workshop uuid, words text) returns int[]
language plpgsql immutable cost 1000 as $$
declare
	keys int[] := array[uuid_hash(workshop)];
	word text;
begin
	foreach word in array string_to_array(words, ' ') loop
		for start in 1..length(word) - 1 loop
			keys := keys || hashtext(substr(word, start, 2));
		end loop;
	end loop;
	return keys;
end $$;
create index on card_texts using gin (search_keys(workshop_id, text)) with (gin_pending_list_limit = 256);

create table stage_deadlines (
	workshop_id uuid not null,
	-- Deferred, as a new card reads its deadlines while it is inserted.
	card_id uuid not null references cards on delete cascade deferrable initially deferred,
	stage_id uuid not null,
	due_at timestamptz,
	holder_id uuid references users,
	reminded_morning boolean not null default false,
	reminded_6h boolean not null default false,
	primary key (card_id, stage_id)
);

create table stage_moves (
	id uuid primary key,
	workshop_id uuid not null,
	card_id uuid not null references cards on delete cascade,
	kind move_kind not null,
	from_stage_id uuid,
	to_stage_id uuid,
	from_holder_id uuid,
	to_holder_id uuid,
	by_user_id uuid not null,
	at timestamptz not null default request.now(),
	arrival bigint not null default nextval('arrival_order')
);
create index on stage_moves (card_id, arrival);

create table time_logs (
	id uuid primary key,
	workshop_id uuid not null,
	card_id uuid not null references cards on delete cascade,
	-- All that the author still sees of a card that has left their sight.
	card_number int not null,
	stage_id uuid not null,
	user_id uuid not null references users,
	started_at timestamptz not null,
	ended_at timestamptz,
	minutes int not null default 0 check (minutes >= 0),
	by_timer boolean not null default false,
	arrival bigint not null default nextval('arrival_order')
);
create index on time_logs (card_id);
create index on time_logs (user_id, arrival);
create unique index one_running_timer on time_logs (user_id) where ended_at is null;

create table comments (
	id uuid primary key,
	workshop_id uuid not null,
	card_id uuid not null references cards on delete cascade,
	author_id uuid not null,
	body text not null,
	mentions uuid[] not null default '{}',
	created_at timestamptz not null,
	edited_at timestamptz,
	arrival bigint not null default nextval('arrival_order')
);
create index on comments (card_id, arrival);

create table attachments (
	id uuid primary key,
	workshop_id uuid not null,
	card_id uuid not null references cards on delete cascade,
	comment_id uuid,
	object_key text not null,
	filename text not null,
	mime text not null,
	size_bytes int not null,
	uploaded_by uuid not null references users,
	created_at timestamptz not null default request.now()
);
create index on attachments (card_id);
