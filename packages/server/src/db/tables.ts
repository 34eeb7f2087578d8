// Row types of the tables that the migrations create. Geography columns are
// omitted, because only SQL expressions read them.

import type {
  Category,
  CloseReason,
  ContentType,
  DevicePlatform,
  FlagReason,
  FollowTarget,
  HiddenBy,
  ModerationAction,
  NotificationKind,
  NotificationTarget,
  Photo,
  PhotoRejectReason,
  PostKind,
  PostState,
  Role,
  UpdateType,
  VoteKind,
} from '@hereabouts/shared';
import type {
  Generated,
  GeneratedAlways,
  JSONColumnType,
  Selectable,
} from 'kysely';

export type PhotoSummary = Pick<Photo, 'id' | 'width' | 'height'>;

export interface Tables {
  users: {
    id: Generated<string>;
    email: string;
    mailbox_key: GeneratedAlways<string>;
    handle: string | null;
    role: Generated<Role>;
    notify_follows: Generated<boolean>;
    notify_pulse: Generated<boolean>;
    notify_safety: Generated<boolean>;
    notify_updates: Generated<boolean>;
    last_pet_mail_at: Date | null;
    suspended_until: Date | null;
    banned_at: Date | null;
    deletion_requested_at: Date | null;
    created_at: Date;
  };
  retained_suspensions: { email_hmac: string; suspended_until: Date };
  sign_in_codes: {
    id: Generated<string>;
    email_hmac: string;
    code_hmac: string;
    /** The network that requested the code. */
    network_hmac: string;
    /** One entry per failed attempt. */
    failed_network_hmacs: Generated<string[]>;
    expires_at: Date;
  };
  sessions: {
    token_hash: string;
    user_id: string;
    created_at: Date;
    last_used_at: Generated<Date>;
  };
  blocks: { blocker_id: string; blocked_id: string };
  posts: {
    id: string;
    author_id: string;
    category: Category;
    title: string;
    body: Generated<string>;
    details: Generated<PostKind['details']>;
    /** In display order. attachPhotos sets it once. */
    photos: JSONColumnType<PhotoSummary[], string | undefined>;
    lat: number;
    lng: number;
    display_lat: number;
    display_lng: number;
    h3_cell: string;
    /** From createPostSearchText. It can be null for an expired post. */
    search_text: string | null;
    is_sensitive: boolean;
    starts_at: Date;
    ends_at: Date;
    state: Generated<PostState>;
    hidden_by: HiddenBy | null;
    close_reason: CloseReason | null;
    closed_at: Date | null;
    confirm_count: Generated<number>;
    dispute_count: Generated<number>;
    trust_score: Generated<number>;
    last_confirmed_at: Date | null;
    last_disputed_at: Date | null;
    recent_dispute_count: Generated<number>;
    update_count: Generated<number>;
    last_update_at: Date | null;
    revision: Generated<number>;
    created_at: Date;
    updated_at: Date;
  };
  votes: {
    post_id: string;
    user_id: string;
    kind: VoteKind;
    distance_m: number;
    /** When the vote was last cast, changed or renewed. */
    created_at: Date;
    /** Set when a later vote overwrites the `created_at` of a confirmation. */
    first_confirmed_at: Date | null;
  };
  updates: {
    id: string;
    post_id: string;
    author_id: string;
    type: UpdateType;
    /** Null once a sighting or claim is erased. */
    text: string | null;
    contact_text: string | null;
    seen_lat: number | null;
    seen_lng: number | null;
    seen_at: Date | null;
    hidden_by: HiddenBy | null;
    created_at: Date;
  };
  photos: {
    id: string;
    owner_id: string;
    post_id: string | null;
    update_id: string | null;
    storage_key: Generated<string>;
    width: Generated<number>;
    height: Generated<number>;
    check_status: Generated<'pending' | 'passed' | 'rejected'>;
    reject_reason: PhotoRejectReason | null;
    is_face_checked: Generated<boolean>;
    is_flagged: Generated<boolean>;
    created_at: Date;
  };
  questions: {
    id: string;
    author_id: string;
    text: string;
    lat: number;
    lng: number;
    closes_at: Date;
    hidden_by: HiddenBy | null;
    created_at: Date;
  };
  answers: {
    id: string;
    question_id: string;
    author_id: string;
    text: string;
    distance_m: number;
    hidden_by: HiddenBy | null;
    created_at: Date;
  };
  /** A view of posts, questions, answers and updates. */
  contents: {
    type: ContentType;
    id: string;
    author_id: string;
    hidden_by: HiddenBy | null;
    created_at: Date;
  };
  reports: {
    id: Generated<string>;
    target_type: ContentType;
    /** The one of the next four columns that is set; null once the target is deleted. */
    target_id: GeneratedAlways<string | null>;
    post_id: string | null;
    question_id: string | null;
    answer_id: string | null;
    update_id: string | null;
    author_id: string;
    reporter_id: string | null;
    is_repeatable: Generated<boolean>;
    reason: FlagReason;
    status: Generated<'open' | 'actioned' | 'dismissed'>;
  };
  moderation_actions: {
    id: Generated<string>;
    moderator_id: string | null;
    author_id: string;
    target_type: ContentType | 'account';
    target_id: string;
    action: ModerationAction;
    expected_version: number | null;
    sequence_number: GeneratedAlways<number>;
    created_at: Date;
  };
  follows: {
    id: Generated<string>;
    user_id: string;
    target_type: FollowTarget['target_type'];
    topic: Category | null;
    place_name: string | null;
    place_lat: number | null;
    place_lng: number | null;
    place_radius_m: number | null;
    person_id: string | null;
    created_at: Date;
  };
  device_tokens: {
    token: string;
    user_id: string;
    platform: DevicePlatform;
    updated_at: Date;
  };
  notifications: {
    /** Shared by all recipients of one event. */
    id: string;
    user_id: string;
    kind: NotificationKind;
    /** Values for the text that cannot be derived from the referenced content. */
    details: Generated<{
      follow_type?: FollowTarget['target_type'];
      town?: string;
    }>;
    target_type: NotificationTarget['target_type'];
    target_id: string;
    post_id: string | null;
    question_id: string | null;
    answer_id: string | null;
    update_id: string | null;
    is_read: Generated<boolean>;
    created_at: Date;
  };
  places: {
    id: number;
    name: string;
    region: string | null;
    /** ISO 3166-2 without the country, or empty. */
    region_code: string;
    country_code: string;
    qualifiers: string;
    /** GeoNames' administrative codes, from the country down. */
    division_codes: string[];
    population: number;
    core_radius_m: number;
    is_town: boolean;
    lat: number;
    lng: number;
  };
  borders: { code: string };
  place_names: { search_name: string; place_id: number; weight: number };
  rate_limits: { key: string; points: number; expire: string | null };
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
