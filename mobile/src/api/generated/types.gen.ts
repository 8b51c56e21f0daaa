// @ts-nocheck

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

export type Problem = {
    title: string;
    status: number;
    /**
     * One of: invalid_request, invalid_reset_code, invalid_credentials, unauthorized, account_deleted, wrong_password, not_found, email_taken, limit_exceeded, gone, payload_too_large, file_too_large, too_many_pixels, video_too_long, storage_quota_exceeded, unsupported_media_type, range_not_satisfiable, not_enough_sessions, rate_limited, ai_quota_exceeded, refresh_limit_reached, internal_error, ai_invalid_reply, ai_unavailable, service_unavailable, ai_timeout.
     */
    code: string;
    detail?: string;
    errors?: Array<{
        path: string;
        message: string;
    }>;
};

export type AuthSession = {
    token: string;
    user: User;
};

export type User = {
    id: string;
    updatedAt: string;
    deletedAt?: null;
    /**
     * Ignored on input.
     */
    userId?: string;
    authSubject: string;
    displayName: string;
    createdAt: string;
    focusMinutes: number;
    breakMinutes: number;
    completionCount: number;
    level: number;
    timezone: string;
};

export type SignUpRequest = {
    email: string;
    password: string;
    displayName: string;
    timezone: string;
};

export type SignInRequest = {
    email: string;
    password: string;
};

export type AuthOptions = {
    passwordResetAvailable: boolean;
};

export type PasswordResetRequest = {
    email: string;
};

export type PasswordResetConfirmation = {
    email: string;
    code: string;
    password: string;
};

export type Profile = {
    displayName: string;
    focusMinutes: number;
    breakMinutes: number;
    updatedAt: string;
};

export type ProfilePatch = {
    displayName?: string;
    focusMinutes?: number;
    breakMinutes?: number;
    timezone?: string;
};

export type PasswordChange = {
    currentPassword: string;
    newPassword: string;
};

export type SyncResponse = {
    syncCursor: number;
    hasMore: boolean;
    changes: SyncChanges;
    rejectedChanges: Array<RejectedChange>;
    /**
     * When the database was last restored from a backup. A client that sees a later value than before sends all of its rows again.
     */
    restoredAt?: string;
};

export type SyncChanges = {
    users?: Array<User>;
    focusSessions?: Array<FocusSession | Tombstone>;
    goals?: Array<Goal | Tombstone>;
    tasks?: Array<Task | Tombstone>;
    routines?: Array<Routine | Tombstone>;
    attackRuns?: Array<AttackRun | Tombstone>;
    attackBlocks?: Array<AttackBlock | Tombstone>;
    reminders?: Array<Reminder | Tombstone>;
    reminderFires?: Array<ReminderFire | Tombstone>;
    insights?: Array<Insight | Tombstone>;
    albumItems?: Array<AlbumItem | Tombstone>;
};

export type FocusSession = {
    id: string;
    updatedAt: string;
    deletedAt?: null;
    /**
     * Ignored on input.
     */
    userId?: string;
    taskId?: string | null;
    startedAt: string;
    endedAt: string;
    plannedMinutes: number;
    actualMinutes: number;
    status: 'completed' | 'abandoned';
};

/**
 * A deleted row. It keeps only what the level needs.
 */
export type Tombstone = {
    id: string;
    updatedAt: string;
    deletedAt: string;
    /**
     * Tasks only.
     */
    done?: boolean;
    /**
     * Focus sessions only.
     */
    status?: 'completed' | 'abandoned';
};

export type Goal = {
    id: string;
    updatedAt: string;
    deletedAt?: null;
    /**
     * Ignored on input.
     */
    userId?: string;
    title: string;
    weeks: number;
    createdAt: string;
};

export type Task = {
    id: string;
    updatedAt: string;
    deletedAt?: null;
    /**
     * Ignored on input.
     */
    userId?: string;
    goalId?: string | null;
    title: string;
    dueDate: string;
    scheduledTime?: string | null;
    weekIndex?: number | null;
    done: boolean;
    doneAt?: string | null;
    createdAt?: string | null;
    estimatedMinutes?: number | null;
    notifyAtTime?: boolean | null;
    routineId?: string | null;
    routineDate?: string | null;
    skipped?: boolean | null;
};

export type Routine = {
    id: string;
    updatedAt: string;
    deletedAt?: null;
    /**
     * Ignored on input.
     */
    userId?: string;
    title: string;
    weekdays: Array<number>;
    startTime?: string | null;
    steps: Array<RoutineStep>;
    remind: boolean;
    paused: boolean;
    createdAt: string;
    effectiveFrom: string;
    earlierVersions: Array<RoutineVersion>;
};

export type RoutineStep = {
    label: string;
    minutes: number;
};

export type RoutineVersion = {
    startDate: string;
    /**
     * Exclusive.
     */
    endDate: string;
    title: string;
    weekdays: Array<number>;
    startTime: string | null;
};

export type AttackRun = {
    id: string;
    updatedAt: string;
    deletedAt?: null;
    /**
     * Ignored on input.
     */
    userId?: string;
    taskId?: string | null;
    totalMinutes: number;
    status: 'running' | 'finished' | 'cancelled';
    startedAt: string;
    title?: string | null;
    goalId?: string | null;
    endedAt?: string | null;
};

export type AttackBlock = {
    id: string;
    updatedAt: string;
    deletedAt?: null;
    /**
     * Ignored on input.
     */
    userId?: string;
    runId: string;
    index: number;
    label: string;
    minutes: number;
    state: 'pending' | 'active' | 'done' | 'missed';
};

export type Reminder = {
    id: string;
    updatedAt: string;
    deletedAt?: null;
    /**
     * Ignored on input.
     */
    userId?: string;
    title: string;
    trigger: 'time' | 'place';
    time?: string | null;
    weekdays?: Array<number> | null;
    date?: string | null;
    lat?: number | null;
    lng?: number | null;
    radiusM?: number | null;
    direction?: 'enter' | 'leave' | null;
    repeatEveryMin: number;
    maxRepeats: number;
    enabled: boolean;
    scheduleStartsAt?: string | null;
    createdAt?: string | null;
};

export type ReminderFire = {
    id: string;
    updatedAt: string;
    deletedAt?: null;
    /**
     * Ignored on input.
     */
    userId?: string;
    reminderId: string;
    firedAt: string;
    repeatsSent: number;
    state: 'pending' | 'confirmed' | 'expired';
    snoozedUntil?: string | null;
    confirmedAt?: string | null;
};

export type Insight = {
    id: string;
    updatedAt: string;
    deletedAt?: null;
    /**
     * Ignored on input.
     */
    userId?: string;
    createdAt: string;
    bestSessionMinutes: number;
    highSlots: Array<Slot>;
    lowSlots: Array<Slot>;
    recommendedRoutine: string;
    todaySuggestion: {
        start: string;
        minutes: number;
    };
    refreshesToday: number;
};

export type Slot = {
    weekday: number;
    hour: number;
};

export type AlbumItem = {
    id: string;
    updatedAt: string;
    deletedAt?: null;
    /**
     * Ignored on input.
     */
    userId?: string;
    taskId: string;
    mediaPath: string;
    kind: 'photo' | 'video';
    takenAt: string;
    durationSeconds?: number | null;
    byteSize?: number | null;
};

export type RejectedChange = {
    collection: 'users' | 'focusSessions' | 'goals' | 'tasks' | 'routines' | 'attackRuns' | 'attackBlocks' | 'reminders' | 'reminderFires' | 'insights' | 'albumItems';
    id: string;
    code: 'stale' | 'invalid' | 'limit_exceeded';
    storedRow: User | FocusSession | Goal | Task | Routine | AttackRun | AttackBlock | Reminder | ReminderFire | Insight | AlbumItem | Tombstone | null;
};

export type SyncRequest = {
    syncCursor: number;
    changes: SyncChanges;
};

export type GoalBreakdown = {
    weeks: Array<{
        tasks: Array<{
            title: string;
        }>;
    }>;
};

export type GoalBreakdownRequest = {
    title: string;
    weeks: number;
};

export type InsightRequest = {
    /**
     * If false, today's stored insight is returned when there is one.
     */
    refresh?: boolean;
};

export type Replan = {
    /**
     * These replace the pending and active blocks.
     */
    blocks: Array<{
        label: string;
        minutes: number;
    }>;
};

export type ReplanRequest = {
    title: string;
    totalMinutes: number;
    /**
     * Applies to the first split only. If absent, the model chooses.
     */
    blockCount?: number | null;
    /**
     * All blocks of the run, in order. Empty for the first split.
     */
    blocks: Array<{
        label: string;
        minutes: number;
        state: 'pending' | 'active' | 'done' | 'missed';
    }>;
};

export type AlbumItemUpload = {
    id: string;
    taskId: string;
    takenAt: string;
    /**
     * JPEG, PNG or WebP up to 10 MB and 65 megapixels; MP4 or MOV up to 100 MB and 60 seconds.
     */
    file: Blob | File;
    /**
     * A still image, for a video.
     */
    thumbnail?: Blob | File;
};

export type PushToken = {
    token: string;
    platform: string;
};

export type GetLivenessData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/healthz';
};

export type GetLivenessErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type GetLivenessError = GetLivenessErrors[keyof GetLivenessErrors];

export type GetLivenessResponses = {
    /**
     * Healthy
     */
    200: {
        status: 'ok';
    };
};

export type GetLivenessResponse = GetLivenessResponses[keyof GetLivenessResponses];

export type GetReadinessData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/readyz';
};

export type GetReadinessErrors = {
    /**
     * service_unavailable
     */
    503: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type GetReadinessError = GetReadinessErrors[keyof GetReadinessErrors];

export type GetReadinessResponses = {
    /**
     * Healthy
     */
    200: {
        status: 'ok';
    };
};

export type GetReadinessResponse = GetReadinessResponses[keyof GetReadinessResponses];

export type SignUpData = {
    body: SignUpRequest;
    path?: never;
    query?: never;
    url: '/v1/auth/sign-up';
};

export type SignUpErrors = {
    /**
     * email_taken
     */
    409: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type SignUpError = SignUpErrors[keyof SignUpErrors];

export type SignUpResponses = {
    /**
     * A new bearer token and its user
     */
    201: AuthSession;
};

export type SignUpResponse = SignUpResponses[keyof SignUpResponses];

export type SignInData = {
    body: SignInRequest;
    path?: never;
    query?: never;
    url: '/v1/auth/sign-in';
};

export type SignInErrors = {
    /**
     * invalid_credentials
     */
    401: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type SignInError = SignInErrors[keyof SignInErrors];

export type SignInResponses = {
    /**
     * A new bearer token and its user
     */
    200: AuthSession;
};

export type SignInResponse = SignInResponses[keyof SignInResponses];

export type SignOutData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/v1/auth/sign-out';
};

export type SignOutErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type SignOutError = SignOutErrors[keyof SignOutErrors];

export type SignOutResponses = {
    /**
     * Revoked
     */
    204: void;
};

export type SignOutResponse = SignOutResponses[keyof SignOutResponses];

export type GetAuthOptionsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/v1/auth/options';
};

export type GetAuthOptionsErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type GetAuthOptionsError = GetAuthOptionsErrors[keyof GetAuthOptionsErrors];

export type GetAuthOptionsResponses = {
    /**
     * The options
     */
    200: AuthOptions;
};

export type GetAuthOptionsResponse = GetAuthOptionsResponses[keyof GetAuthOptionsResponses];

export type RequestPasswordResetData = {
    body: PasswordResetRequest;
    path?: never;
    query?: never;
    url: '/v1/auth/password-reset';
};

export type RequestPasswordResetErrors = {
    /**
     * not_found: the server has no mailer
     */
    404: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type RequestPasswordResetError = RequestPasswordResetErrors[keyof RequestPasswordResetErrors];

export type RequestPasswordResetResponses = {
    /**
     * Accepted, whether or not the address has an account
     */
    202: unknown;
};

export type ConfirmPasswordResetData = {
    body: PasswordResetConfirmation;
    path?: never;
    query?: never;
    url: '/v1/auth/password-reset/confirm';
};

export type ConfirmPasswordResetErrors = {
    /**
     * invalid_reset_code
     */
    400: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type ConfirmPasswordResetError = ConfirmPasswordResetErrors[keyof ConfirmPasswordResetErrors];

export type ConfirmPasswordResetResponses = {
    /**
     * A new bearer token and its user
     */
    200: AuthSession;
};

export type ConfirmPasswordResetResponse = ConfirmPasswordResetResponses[keyof ConfirmPasswordResetResponses];

export type DeleteMeData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/v1/me';
};

export type DeleteMeErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type DeleteMeError = DeleteMeErrors[keyof DeleteMeErrors];

export type DeleteMeResponses = {
    /**
     * Deleted; its tokens now answer 401 account_deleted
     */
    204: void;
};

export type DeleteMeResponse = DeleteMeResponses[keyof DeleteMeResponses];

export type GetMeData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/v1/me';
};

export type GetMeErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type GetMeError = GetMeErrors[keyof GetMeErrors];

export type GetMeResponses = {
    /**
     * The stored user
     */
    200: User;
};

export type GetMeResponse = GetMeResponses[keyof GetMeResponses];

export type PatchMeData = {
    body: ProfilePatch;
    path?: never;
    query?: never;
    url: '/v1/me';
};

export type PatchMeErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type PatchMeError = PatchMeErrors[keyof PatchMeErrors];

export type PatchMeResponses = {
    /**
     * The stored user
     */
    200: User;
};

export type PatchMeResponse = PatchMeResponses[keyof PatchMeResponses];

export type PutMeData = {
    body: Profile;
    path?: never;
    query?: never;
    url: '/v1/me';
};

export type PutMeErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type PutMeError = PutMeErrors[keyof PutMeErrors];

export type PutMeResponses = {
    /**
     * The stored user
     */
    200: User;
};

export type PutMeResponse = PutMeResponses[keyof PutMeResponses];

export type ChangePasswordData = {
    body: PasswordChange;
    path?: never;
    query?: never;
    url: '/v1/me/password';
};

export type ChangePasswordErrors = {
    /**
     * wrong_password
     */
    403: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type ChangePasswordError = ChangePasswordErrors[keyof ChangePasswordErrors];

export type ChangePasswordResponses = {
    /**
     * Changed
     */
    204: void;
};

export type ChangePasswordResponse = ChangePasswordResponses[keyof ChangePasswordResponses];

export type ExportAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/v1/me/export';
};

export type ExportAccountErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type ExportAccountError = ExportAccountErrors[keyof ExportAccountErrors];

export type ExportAccountResponses = {
    /**
     * A streamed ZIP archive
     */
    200: Blob | File;
};

export type ExportAccountResponse = ExportAccountResponses[keyof ExportAccountResponses];

export type SyncChangesData = {
    body: SyncRequest;
    path?: never;
    query?: never;
    url: '/v1/sync';
};

export type SyncChangesErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type SyncChangesError = SyncChangesErrors[keyof SyncChangesErrors];

export type SyncChangesResponses = {
    /**
     * Pulled and rejected changes
     */
    200: SyncResponse;
};

export type SyncChangesResponse = SyncChangesResponses[keyof SyncChangesResponses];

export type ListFocusSessionsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * nextCursor of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/v1/focus-sessions';
};

export type ListFocusSessionsErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type ListFocusSessionsError = ListFocusSessionsErrors[keyof ListFocusSessionsErrors];

export type ListFocusSessionsResponses = {
    /**
     * One page
     */
    200: {
        items: Array<FocusSession>;
        nextCursor: string | null;
    };
};

export type ListFocusSessionsResponse = ListFocusSessionsResponses[keyof ListFocusSessionsResponses];

export type ListGoalsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * nextCursor of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/v1/goals';
};

export type ListGoalsErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type ListGoalsError = ListGoalsErrors[keyof ListGoalsErrors];

export type ListGoalsResponses = {
    /**
     * One page
     */
    200: {
        items: Array<Goal>;
        nextCursor: string | null;
    };
};

export type ListGoalsResponse = ListGoalsResponses[keyof ListGoalsResponses];

export type ListTasksData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * nextCursor of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/v1/tasks';
};

export type ListTasksErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type ListTasksError = ListTasksErrors[keyof ListTasksErrors];

export type ListTasksResponses = {
    /**
     * One page
     */
    200: {
        items: Array<Task>;
        nextCursor: string | null;
    };
};

export type ListTasksResponse = ListTasksResponses[keyof ListTasksResponses];

export type ListRoutinesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * nextCursor of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/v1/routines';
};

export type ListRoutinesErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type ListRoutinesError = ListRoutinesErrors[keyof ListRoutinesErrors];

export type ListRoutinesResponses = {
    /**
     * One page
     */
    200: {
        items: Array<Routine>;
        nextCursor: string | null;
    };
};

export type ListRoutinesResponse = ListRoutinesResponses[keyof ListRoutinesResponses];

export type ListAttackRunsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * nextCursor of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/v1/attack-runs';
};

export type ListAttackRunsErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type ListAttackRunsError = ListAttackRunsErrors[keyof ListAttackRunsErrors];

export type ListAttackRunsResponses = {
    /**
     * One page
     */
    200: {
        items: Array<AttackRun>;
        nextCursor: string | null;
    };
};

export type ListAttackRunsResponse = ListAttackRunsResponses[keyof ListAttackRunsResponses];

export type ListAttackBlocksData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * nextCursor of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/v1/attack-blocks';
};

export type ListAttackBlocksErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type ListAttackBlocksError = ListAttackBlocksErrors[keyof ListAttackBlocksErrors];

export type ListAttackBlocksResponses = {
    /**
     * One page
     */
    200: {
        items: Array<AttackBlock>;
        nextCursor: string | null;
    };
};

export type ListAttackBlocksResponse = ListAttackBlocksResponses[keyof ListAttackBlocksResponses];

export type ListRemindersData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * nextCursor of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/v1/reminders';
};

export type ListRemindersErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type ListRemindersError = ListRemindersErrors[keyof ListRemindersErrors];

export type ListRemindersResponses = {
    /**
     * One page
     */
    200: {
        items: Array<Reminder>;
        nextCursor: string | null;
    };
};

export type ListRemindersResponse = ListRemindersResponses[keyof ListRemindersResponses];

export type ListReminderFiresData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * nextCursor of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/v1/reminder-fires';
};

export type ListReminderFiresErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type ListReminderFiresError = ListReminderFiresErrors[keyof ListReminderFiresErrors];

export type ListReminderFiresResponses = {
    /**
     * One page
     */
    200: {
        items: Array<ReminderFire>;
        nextCursor: string | null;
    };
};

export type ListReminderFiresResponse = ListReminderFiresResponses[keyof ListReminderFiresResponses];

export type ListInsightsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * nextCursor of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/v1/insights';
};

export type ListInsightsErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type ListInsightsError = ListInsightsErrors[keyof ListInsightsErrors];

export type ListInsightsResponses = {
    /**
     * One page
     */
    200: {
        items: Array<Insight>;
        nextCursor: string | null;
    };
};

export type ListInsightsResponse = ListInsightsResponses[keyof ListInsightsResponses];

export type ListAlbumItemsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * nextCursor of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/v1/album-items';
};

export type ListAlbumItemsErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type ListAlbumItemsError = ListAlbumItemsErrors[keyof ListAlbumItemsErrors];

export type ListAlbumItemsResponses = {
    /**
     * One page
     */
    200: {
        items: Array<AlbumItem>;
        nextCursor: string | null;
    };
};

export type ListAlbumItemsResponse = ListAlbumItemsResponses[keyof ListAlbumItemsResponses];

export type UploadAlbumItemData = {
    body: AlbumItemUpload;
    path?: never;
    query?: never;
    url: '/v1/album-items';
};

export type UploadAlbumItemErrors = {
    /**
     * gone: the item with this id was deleted
     */
    410: Problem;
    /**
     * file_too_large, too_many_pixels, video_too_long or storage_quota_exceeded
     */
    413: Problem;
    /**
     * unsupported_media_type
     */
    415: Problem;
    /**
     * service_unavailable, also when the disk is full
     */
    503: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type UploadAlbumItemError = UploadAlbumItemErrors[keyof UploadAlbumItemErrors];

export type UploadAlbumItemResponses = {
    /**
     * The item that was already stored under this id
     */
    200: AlbumItem;
    /**
     * The new item
     */
    201: AlbumItem;
};

export type UploadAlbumItemResponse = UploadAlbumItemResponses[keyof UploadAlbumItemResponses];

export type PutFocusSessionData = {
    body: FocusSession | Tombstone;
    path: {
        id: string;
    };
    query?: never;
    url: '/v1/focus-sessions/{id}';
};

export type PutFocusSessionErrors = {
    /**
     * limit_exceeded
     */
    409: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type PutFocusSessionError = PutFocusSessionErrors[keyof PutFocusSessionErrors];

export type PutFocusSessionResponses = {
    /**
     * The stored row, which is the earlier one if it won
     */
    200: FocusSession | Tombstone;
};

export type PutFocusSessionResponse = PutFocusSessionResponses[keyof PutFocusSessionResponses];

export type PutGoalData = {
    body: Goal | Tombstone;
    path: {
        id: string;
    };
    query?: never;
    url: '/v1/goals/{id}';
};

export type PutGoalErrors = {
    /**
     * limit_exceeded
     */
    409: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type PutGoalError = PutGoalErrors[keyof PutGoalErrors];

export type PutGoalResponses = {
    /**
     * The stored row, which is the earlier one if it won
     */
    200: Goal | Tombstone;
};

export type PutGoalResponse = PutGoalResponses[keyof PutGoalResponses];

export type PutTaskData = {
    body: Task | Tombstone;
    path: {
        id: string;
    };
    query?: never;
    url: '/v1/tasks/{id}';
};

export type PutTaskErrors = {
    /**
     * limit_exceeded
     */
    409: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type PutTaskError = PutTaskErrors[keyof PutTaskErrors];

export type PutTaskResponses = {
    /**
     * The stored row, which is the earlier one if it won
     */
    200: Task | Tombstone;
};

export type PutTaskResponse = PutTaskResponses[keyof PutTaskResponses];

export type PutRoutineData = {
    body: Routine | Tombstone;
    path: {
        id: string;
    };
    query?: never;
    url: '/v1/routines/{id}';
};

export type PutRoutineErrors = {
    /**
     * limit_exceeded
     */
    409: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type PutRoutineError = PutRoutineErrors[keyof PutRoutineErrors];

export type PutRoutineResponses = {
    /**
     * The stored row, which is the earlier one if it won
     */
    200: Routine | Tombstone;
};

export type PutRoutineResponse = PutRoutineResponses[keyof PutRoutineResponses];

export type PutAttackRunData = {
    body: AttackRun | Tombstone;
    path: {
        id: string;
    };
    query?: never;
    url: '/v1/attack-runs/{id}';
};

export type PutAttackRunErrors = {
    /**
     * limit_exceeded
     */
    409: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type PutAttackRunError = PutAttackRunErrors[keyof PutAttackRunErrors];

export type PutAttackRunResponses = {
    /**
     * The stored row, which is the earlier one if it won
     */
    200: AttackRun | Tombstone;
};

export type PutAttackRunResponse = PutAttackRunResponses[keyof PutAttackRunResponses];

export type PutAttackBlockData = {
    body: AttackBlock | Tombstone;
    path: {
        id: string;
    };
    query?: never;
    url: '/v1/attack-blocks/{id}';
};

export type PutAttackBlockErrors = {
    /**
     * limit_exceeded
     */
    409: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type PutAttackBlockError = PutAttackBlockErrors[keyof PutAttackBlockErrors];

export type PutAttackBlockResponses = {
    /**
     * The stored row, which is the earlier one if it won
     */
    200: AttackBlock | Tombstone;
};

export type PutAttackBlockResponse = PutAttackBlockResponses[keyof PutAttackBlockResponses];

export type PutReminderData = {
    body: Reminder | Tombstone;
    path: {
        id: string;
    };
    query?: never;
    url: '/v1/reminders/{id}';
};

export type PutReminderErrors = {
    /**
     * limit_exceeded
     */
    409: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type PutReminderError = PutReminderErrors[keyof PutReminderErrors];

export type PutReminderResponses = {
    /**
     * The stored row, which is the earlier one if it won
     */
    200: Reminder | Tombstone;
};

export type PutReminderResponse = PutReminderResponses[keyof PutReminderResponses];

export type PutReminderFireData = {
    body: ReminderFire | Tombstone;
    path: {
        id: string;
    };
    query?: never;
    url: '/v1/reminder-fires/{id}';
};

export type PutReminderFireErrors = {
    /**
     * limit_exceeded
     */
    409: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type PutReminderFireError = PutReminderFireErrors[keyof PutReminderFireErrors];

export type PutReminderFireResponses = {
    /**
     * The stored row, which is the earlier one if it won
     */
    200: ReminderFire | Tombstone;
};

export type PutReminderFireResponse = PutReminderFireResponses[keyof PutReminderFireResponses];

export type BreakDownGoalData = {
    body: GoalBreakdownRequest;
    path?: never;
    query?: never;
    url: '/v1/ai/goal-breakdown';
};

export type BreakDownGoalErrors = {
    /**
     * ai_quota_exceeded
     */
    429: Problem;
    /**
     * ai_invalid_reply
     */
    502: Problem;
    /**
     * ai_unavailable: no model is configured, or it does not accept the call
     */
    503: Problem;
    /**
     * ai_timeout
     */
    504: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type BreakDownGoalError = BreakDownGoalErrors[keyof BreakDownGoalErrors];

export type BreakDownGoalResponses = {
    /**
     * One entry per requested week
     */
    200: GoalBreakdown;
};

export type BreakDownGoalResponse = BreakDownGoalResponses[keyof BreakDownGoalResponses];

export type GenerateInsightData = {
    body?: InsightRequest;
    path?: never;
    query?: never;
    url: '/v1/ai/insights';
};

export type GenerateInsightErrors = {
    /**
     * not_enough_sessions
     */
    422: Problem;
    /**
     * refresh_limit_reached or ai_quota_exceeded
     */
    429: Problem;
    /**
     * ai_invalid_reply
     */
    502: Problem;
    /**
     * ai_unavailable: no model is configured, or it does not accept the call
     */
    503: Problem;
    /**
     * ai_timeout
     */
    504: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type GenerateInsightError = GenerateInsightErrors[keyof GenerateInsightErrors];

export type GenerateInsightResponses = {
    /**
     * The latest insight
     */
    200: Insight;
};

export type GenerateInsightResponse = GenerateInsightResponses[keyof GenerateInsightResponses];

export type ReplanBlocksData = {
    body: ReplanRequest;
    path?: never;
    query?: never;
    url: '/v1/ai/replan';
};

export type ReplanBlocksErrors = {
    /**
     * invalid_request, also when no further block fits
     */
    400: Problem;
    /**
     * ai_quota_exceeded
     */
    429: Problem;
    /**
     * ai_invalid_reply
     */
    502: Problem;
    /**
     * ai_unavailable: no model is configured, or it does not accept the call
     */
    503: Problem;
    /**
     * ai_timeout
     */
    504: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type ReplanBlocksError = ReplanBlocksErrors[keyof ReplanBlocksErrors];

export type ReplanBlocksResponses = {
    /**
     * Blocks that add up to the remaining minutes
     */
    200: Replan;
};

export type ReplanBlocksResponse = ReplanBlocksResponses[keyof ReplanBlocksResponses];

export type GetAlbumItemMediaData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/v1/album-items/{id}/media';
};

export type GetAlbumItemMediaErrors = {
    /**
     * not_found
     */
    404: Problem;
    /**
     * range_not_satisfiable
     */
    416: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type GetAlbumItemMediaError = GetAlbumItemMediaErrors[keyof GetAlbumItemMediaErrors];

export type GetAlbumItemMediaResponses = {
    /**
     * The file
     */
    200: Blob | File;
    /**
     * The bytes that the Range header requested
     */
    206: Blob | File;
};

export type GetAlbumItemMediaResponse = GetAlbumItemMediaResponses[keyof GetAlbumItemMediaResponses];

export type GetAlbumItemThumbnailData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/v1/album-items/{id}/thumbnail';
};

export type GetAlbumItemThumbnailErrors = {
    /**
     * not_found
     */
    404: Problem;
    /**
     * range_not_satisfiable
     */
    416: Problem;
    /**
     * Any other error
     */
    default: Problem;
};

export type GetAlbumItemThumbnailError = GetAlbumItemThumbnailErrors[keyof GetAlbumItemThumbnailErrors];

export type GetAlbumItemThumbnailResponses = {
    /**
     * The file
     */
    200: Blob | File;
    /**
     * The bytes that the Range header requested
     */
    206: Blob | File;
};

export type GetAlbumItemThumbnailResponse = GetAlbumItemThumbnailResponses[keyof GetAlbumItemThumbnailResponses];

export type DeleteAlbumItemData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/v1/album-items/{id}';
};

export type DeleteAlbumItemErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type DeleteAlbumItemError = DeleteAlbumItemErrors[keyof DeleteAlbumItemErrors];

export type DeleteAlbumItemResponses = {
    /**
     * Deleted, or no item had this id
     */
    204: void;
};

export type DeleteAlbumItemResponse = DeleteAlbumItemResponses[keyof DeleteAlbumItemResponses];

export type DeletePushTokenData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/v1/push-tokens';
};

export type DeletePushTokenErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type DeletePushTokenError = DeletePushTokenErrors[keyof DeletePushTokenErrors];

export type DeletePushTokenResponses = {
    /**
     * Removed, or none was registered
     */
    204: void;
};

export type DeletePushTokenResponse = DeletePushTokenResponses[keyof DeletePushTokenResponses];

export type PutPushTokenData = {
    body: PushToken;
    path?: never;
    query?: never;
    url: '/v1/push-tokens';
};

export type PutPushTokenErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type PutPushTokenError = PutPushTokenErrors[keyof PutPushTokenErrors];

export type PutPushTokenResponses = {
    /**
     * Registered
     */
    204: void;
};

export type PutPushTokenResponse = PutPushTokenResponses[keyof PutPushTokenResponses];

export type StreamEventsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/v1/events';
};

export type StreamEventsErrors = {
    /**
     * Any other error
     */
    default: Problem;
};

export type StreamEventsError = StreamEventsErrors[keyof StreamEventsErrors];

export type StreamEventsResponses = {
    /**
     * Server-sent events, with comment lines as heartbeats
     */
    200: string;
};

export type StreamEventsResponse = StreamEventsResponses[keyof StreamEventsResponses];
