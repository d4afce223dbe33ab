CREATE TABLE `allowances` (
	`id` varbinary(1020) NOT NULL,
	`username` varbinary(1020) NOT NULL,
	`date` date NOT NULL,
	`description` mediumtext character set utf8mb4 NOT NULL,
	`amount_cents` bigint NOT NULL,
	CONSTRAINT `allowances_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `change_counter` (
	`id` int NOT NULL,
	`last_number` bigint NOT NULL,
	`epoch` char(36) NOT NULL,
	CONSTRAINT `change_counter_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` varbinary(1020) NOT NULL,
	`checksum` char(64) NOT NULL,
	`audiences` longtext character set utf8mb4 NOT NULL,
	CONSTRAINT `documents_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `failed_logins` (
	`id` bigint AUTO_INCREMENT NOT NULL,
	`username_hash` char(64) NOT NULL,
	`address_hash` char(64) NOT NULL,
	`failed_at` datetime(3) NOT NULL,
	CONSTRAINT `failed_logins_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `feed_entries` (
	`type` varchar(32) NOT NULL,
	`id` varbinary(1020) NOT NULL,
	`change_number` bigint NOT NULL,
	`start` datetime(3),
	`stamps` longtext character set utf8mb4 NOT NULL,
	`part_count` int NOT NULL,
	`parts` longtext character set utf8mb4 NOT NULL,
	CONSTRAINT `feed_entries_type_id_pk` PRIMARY KEY(`type`,`id`),
	CONSTRAINT `feed_entries_change` UNIQUE(`change_number`)
);
--> statement-breakpoint
CREATE TABLE `import_memory` (
	`source_hash` char(64) NOT NULL,
	`remote_id_hash` char(64) NOT NULL,
	`remote_id` mediumtext character set utf8mb4 NOT NULL,
	`value` longtext character set utf8mb4 NOT NULL,
	CONSTRAINT `import_memory_source_hash_remote_id_hash_pk` PRIMARY KEY(`source_hash`,`remote_id_hash`)
);
--> statement-breakpoint
CREATE TABLE `members` (
	`username` varbinary(1020) NOT NULL,
	`name` mediumtext character set utf8mb4 NOT NULL,
	`group_id` varbinary(1020),
	`group_name` mediumtext character set utf8mb4,
	`body_ids` longtext character set utf8mb4 NOT NULL,
	`is_withdrawn` boolean NOT NULL,
	`password_hash` varchar(255),
	CONSTRAINT `members_username` PRIMARY KEY(`username`)
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`id` char(36) NOT NULL,
	`author` varbinary(1020) NOT NULL,
	`document_id` varbinary(1020) NOT NULL,
	`content` longtext character set utf8mb4 NOT NULL,
	`change_number` bigint NOT NULL,
	`group_change_number` bigint NOT NULL,
	CONSTRAINT `notes_id` PRIMARY KEY(`id`),
	CONSTRAINT `notes_change` UNIQUE(`change_number`)
);
--> statement-breakpoint
CREATE TABLE `records` (
	`list` varchar(32) NOT NULL,
	`id` varbinary(1020) NOT NULL,
	`hash` char(64) NOT NULL,
	`content` longtext character set utf8mb4 NOT NULL,
	CONSTRAINT `records_list_id_pk` PRIMARY KEY(`list`,`id`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` char(64) NOT NULL,
	`username` varbinary(1020) NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	`push_token` mediumtext character set utf8mb4,
	CONSTRAINT `sessions_token_hash` PRIMARY KEY(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `task_answers` (
	`task_id` varbinary(1020) NOT NULL,
	`username` varbinary(1020) NOT NULL,
	`response` varchar(32) NOT NULL,
	`comment` mediumtext character set utf8mb4,
	`document_checksum` char(64) NOT NULL,
	`answered_at` datetime(3) NOT NULL,
	CONSTRAINT `task_answers_task_id_username_pk` PRIMARY KEY(`task_id`,`username`)
);
--> statement-breakpoint
CREATE INDEX `allowances_member` ON `allowances` (`username`);--> statement-breakpoint
CREATE INDEX `failed_logins_username` ON `failed_logins` (`username_hash`);--> statement-breakpoint
CREATE INDEX `failed_logins_address` ON `failed_logins` (`address_hash`);--> statement-breakpoint
CREATE INDEX `failed_logins_time` ON `failed_logins` (`failed_at`);--> statement-breakpoint
CREATE INDEX `notes_document` ON `notes` (`document_id`);--> statement-breakpoint
CREATE INDEX `sessions_member` ON `sessions` (`username`);