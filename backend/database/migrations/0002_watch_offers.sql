CREATE TABLE "watch_offers" (
	"code" text COLLATE "C" PRIMARY KEY NOT NULL,
	"token_hash" text COLLATE "C" NOT NULL,
	"label" text NOT NULL,
	"box_key" text NOT NULL,
	"sign_key" text NOT NULL,
	"expires_at" bigint NOT NULL
);
