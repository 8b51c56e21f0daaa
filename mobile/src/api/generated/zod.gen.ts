// @ts-nocheck

import * as z from 'zod';

export const zProblem = z.object({
    title: z.string(),
    status: z.int(),
    code: z.string(),
    detail: z.string().optional(),
    errors: z.array(z.object({
        path: z.string(),
        message: z.string()
    })).optional()
});

export const zUser = z.object({
    id: z.uuid(),
    updatedAt: z.iso.datetime(),
    deletedAt: z.null().optional(),
    userId: z.string().optional(),
    authSubject: z.string(),
    displayName: z.string().min(1).max(60),
    createdAt: z.iso.datetime(),
    focusMinutes: z.int().gte(1).lte(120),
    breakMinutes: z.int().gte(1).lte(60),
    completionCount: z.int().gte(0),
    level: z.int().gte(1).lte(5),
    timezone: z.string().max(64)
});

export const zAuthSession = z.object({
    token: z.string(),
    user: zUser
});

export const zSignUpRequest = z.object({
    email: z.string().max(254),
    password: z.string().min(8).max(128),
    displayName: z.string().min(1).max(60),
    timezone: z.string().max(64)
});

export const zSignInRequest = z.object({
    email: z.string().max(254),
    password: z.string().max(128)
});

export const zAuthOptions = z.object({
    passwordResetAvailable: z.boolean()
});

export const zPasswordResetRequest = z.object({
    email: z.string().max(254)
});

export const zPasswordResetConfirmation = z.object({
    email: z.string().max(254),
    code: z.string().max(32),
    password: z.string().min(8).max(128)
});

export const zProfile = z.object({
    displayName: z.string().min(1).max(60),
    focusMinutes: z.int().gte(1).lte(120),
    breakMinutes: z.int().gte(1).lte(60),
    updatedAt: z.iso.datetime()
});

export const zProfilePatch = z.object({
    displayName: z.string().min(1).max(60).optional(),
    focusMinutes: z.int().gte(1).lte(120).optional(),
    breakMinutes: z.int().gte(1).lte(60).optional(),
    timezone: z.string().max(64).optional()
});

export const zPasswordChange = z.object({
    currentPassword: z.string().max(128),
    newPassword: z.string().min(8).max(128)
});

export const zFocusSession = z.object({
    id: z.uuid(),
    updatedAt: z.iso.datetime(),
    deletedAt: z.null().optional(),
    userId: z.string().optional(),
    taskId: z.uuid().nullish(),
    startedAt: z.iso.datetime(),
    endedAt: z.iso.datetime(),
    plannedMinutes: z.int().gte(1).lte(120),
    actualMinutes: z.int().gte(1).lte(120),
    status: z.enum(['completed', 'abandoned'])
});

/**
 * A deleted row. It keeps only what the level needs.
 */
export const zTombstone = z.object({
    id: z.uuid(),
    updatedAt: z.iso.datetime(),
    deletedAt: z.iso.datetime(),
    done: z.boolean().optional(),
    status: z.enum(['completed', 'abandoned']).optional()
});

export const zGoal = z.object({
    id: z.uuid(),
    updatedAt: z.iso.datetime(),
    deletedAt: z.null().optional(),
    userId: z.string().optional(),
    title: z.string().min(3).max(120),
    weeks: z.int().gte(1).lte(12),
    createdAt: z.iso.datetime()
});

export const zTask = z.object({
    id: z.uuid(),
    updatedAt: z.iso.datetime(),
    deletedAt: z.null().optional(),
    userId: z.string().optional(),
    goalId: z.uuid().nullish(),
    title: z.string().min(1).max(120),
    dueDate: z.iso.date(),
    scheduledTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/).nullish(),
    weekIndex: z.int().gte(0).lte(11).nullish(),
    done: z.boolean(),
    doneAt: z.iso.datetime().nullish(),
    createdAt: z.iso.datetime().nullish(),
    estimatedMinutes: z.int().gte(1).lte(480).nullish(),
    notifyAtTime: z.boolean().nullish(),
    routineId: z.uuid().nullish(),
    routineDate: z.iso.date().nullish(),
    skipped: z.boolean().nullish()
});

export const zRoutineStep = z.object({
    label: z.string().min(1).max(120),
    minutes: z.int().gte(1).lte(120)
});

export const zRoutineVersion = z.object({
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    title: z.string().min(1).max(120),
    weekdays: z.array(z.int().gte(0).lte(6)).min(1).max(7),
    startTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/).nullable()
});

export const zRoutine = z.object({
    id: z.uuid(),
    updatedAt: z.iso.datetime(),
    deletedAt: z.null().optional(),
    userId: z.string().optional(),
    title: z.string().min(1).max(120),
    weekdays: z.array(z.int().gte(0).lte(6)).min(1).max(7),
    startTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/).nullish(),
    steps: z.array(zRoutineStep).max(12),
    remind: z.boolean(),
    paused: z.boolean(),
    createdAt: z.iso.datetime(),
    effectiveFrom: z.iso.date(),
    earlierVersions: z.array(zRoutineVersion).max(60)
});

export const zAttackRun = z.object({
    id: z.uuid(),
    updatedAt: z.iso.datetime(),
    deletedAt: z.null().optional(),
    userId: z.string().optional(),
    taskId: z.uuid().nullish(),
    totalMinutes: z.int().gte(15).lte(480),
    status: z.enum([
        'running',
        'finished',
        'cancelled'
    ]),
    startedAt: z.iso.datetime(),
    title: z.string().min(1).max(120).nullish(),
    goalId: z.uuid().nullish(),
    endedAt: z.iso.datetime().nullish()
});

export const zAttackBlock = z.object({
    id: z.uuid(),
    updatedAt: z.iso.datetime(),
    deletedAt: z.null().optional(),
    userId: z.string().optional(),
    runId: z.uuid(),
    index: z.int().gte(0).lte(11),
    label: z.string().min(1).max(120),
    minutes: z.int().gte(1).lte(480),
    state: z.enum([
        'pending',
        'active',
        'done',
        'missed'
    ])
});

export const zReminder = z.object({
    id: z.uuid(),
    updatedAt: z.iso.datetime(),
    deletedAt: z.null().optional(),
    userId: z.string().optional(),
    title: z.string().min(1).max(120),
    trigger: z.enum(['time', 'place']),
    time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/).nullish(),
    weekdays: z.array(z.int().gte(0).lte(6)).max(7).nullish(),
    date: z.iso.date().nullish(),
    lat: z.number().gte(-90).lte(90).nullish(),
    lng: z.number().gte(-180).lte(180).nullish(),
    radiusM: z.int().gte(100).lte(1000).nullish(),
    direction: z.enum(['enter', 'leave']).nullish(),
    repeatEveryMin: z.int().gte(1).lte(60),
    maxRepeats: z.int().gte(0).lte(5),
    enabled: z.boolean(),
    scheduleStartsAt: z.iso.datetime().nullish(),
    createdAt: z.iso.datetime().nullish()
});

export const zReminderFire = z.object({
    id: z.uuid(),
    updatedAt: z.iso.datetime(),
    deletedAt: z.null().optional(),
    userId: z.string().optional(),
    reminderId: z.uuid(),
    firedAt: z.iso.datetime(),
    repeatsSent: z.int().gte(0).lte(5),
    state: z.enum([
        'pending',
        'confirmed',
        'expired'
    ]),
    snoozedUntil: z.iso.datetime().nullish(),
    confirmedAt: z.iso.datetime().nullish()
});

export const zSlot = z.object({
    weekday: z.int().gte(0).lte(6),
    hour: z.int().gte(0).lte(23)
});

export const zInsight = z.object({
    id: z.uuid(),
    updatedAt: z.iso.datetime(),
    deletedAt: z.null().optional(),
    userId: z.string().optional(),
    createdAt: z.iso.datetime(),
    bestSessionMinutes: z.int().gte(1).lte(120),
    highSlots: z.array(zSlot),
    lowSlots: z.array(zSlot),
    recommendedRoutine: z.string(),
    todaySuggestion: z.object({
        start: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
        minutes: z.int().gte(1).lte(120)
    }),
    refreshesToday: z.int().gte(0)
});

export const zAlbumItem = z.object({
    id: z.uuid(),
    updatedAt: z.iso.datetime(),
    deletedAt: z.null().optional(),
    userId: z.string().optional(),
    taskId: z.uuid(),
    mediaPath: z.string(),
    kind: z.enum(['photo', 'video']),
    takenAt: z.iso.datetime(),
    durationSeconds: z.number().gte(0).nullish(),
    byteSize: z.int().gte(0).nullish()
});

export const zSyncChanges = z.object({
    users: z.array(zUser).optional(),
    focusSessions: z.array(z.union([zFocusSession, zTombstone])).optional(),
    goals: z.array(z.union([zGoal, zTombstone])).optional(),
    tasks: z.array(z.union([zTask, zTombstone])).optional(),
    routines: z.array(z.union([zRoutine, zTombstone])).optional(),
    attackRuns: z.array(z.union([zAttackRun, zTombstone])).optional(),
    attackBlocks: z.array(z.union([zAttackBlock, zTombstone])).optional(),
    reminders: z.array(z.union([zReminder, zTombstone])).optional(),
    reminderFires: z.array(z.union([zReminderFire, zTombstone])).optional(),
    insights: z.array(z.union([zInsight, zTombstone])).optional(),
    albumItems: z.array(z.union([zAlbumItem, zTombstone])).optional()
});

export const zRejectedChange = z.object({
    collection: z.enum([
        'users',
        'focusSessions',
        'goals',
        'tasks',
        'routines',
        'attackRuns',
        'attackBlocks',
        'reminders',
        'reminderFires',
        'insights',
        'albumItems'
    ]),
    id: z.string(),
    code: z.enum([
        'stale',
        'invalid',
        'limit_exceeded'
    ]),
    storedRow: z.union([
        zUser,
        zFocusSession,
        zGoal,
        zTask,
        zRoutine,
        zAttackRun,
        zAttackBlock,
        zReminder,
        zReminderFire,
        zInsight,
        zAlbumItem,
        zTombstone
    ]).nullable()
});

export const zSyncResponse = z.object({
    syncCursor: z.int().gte(0),
    hasMore: z.boolean(),
    changes: zSyncChanges,
    rejectedChanges: z.array(zRejectedChange),
    restoredAt: z.iso.datetime().optional()
});

export const zSyncRequest = z.object({
    syncCursor: z.int().gte(0),
    changes: zSyncChanges
});

export const zGoalBreakdown = z.object({
    weeks: z.array(z.object({
        tasks: z.array(z.object({
            title: z.string().min(1).max(120)
        })).min(1).max(7)
    })).min(1).max(12)
});

export const zGoalBreakdownRequest = z.object({
    title: z.string().min(3).max(120),
    weeks: z.int().gte(1).lte(12)
});

export const zInsightRequest = z.object({
    refresh: z.boolean().optional().default(true)
});

export const zReplan = z.object({
    blocks: z.array(z.object({
        label: z.string().min(1).max(120),
        minutes: z.int().gte(5).lte(480)
    })).min(1).max(12)
});

export const zReplanRequest = z.object({
    title: z.string().min(1).max(120),
    totalMinutes: z.int().gte(15).lte(480),
    blockCount: z.int().gte(2).lte(12).nullish(),
    blocks: z.array(z.object({
        label: z.string().min(1).max(120),
        minutes: z.int().gte(1).lte(480),
        state: z.enum([
            'pending',
            'active',
            'done',
            'missed'
        ])
    })).max(12)
});

export const zAlbumItemUpload = z.object({
    id: z.uuid(),
    taskId: z.uuid(),
    takenAt: z.iso.datetime(),
    file: z.string(),
    thumbnail: z.string().optional()
});

export const zPushToken = z.object({
    token: z.string().min(1).max(512),
    platform: z.string().min(1).max(32)
});

/**
 * Healthy
 */
export const zGetLivenessResponse = z.object({
    status: z.enum(['ok'])
});

/**
 * Healthy
 */
export const zGetReadinessResponse = z.object({
    status: z.enum(['ok'])
});

/**
 * A new bearer token and its user
 */
export const zSignUpResponse = zAuthSession;

/**
 * A new bearer token and its user
 */
export const zSignInResponse = zAuthSession;

/**
 * Revoked
 */
export const zSignOutResponse = z.void();

/**
 * The options
 */
export const zGetAuthOptionsResponse = zAuthOptions;

/**
 * A new bearer token and its user
 */
export const zConfirmPasswordResetResponse = zAuthSession;

/**
 * Deleted; its tokens now answer 401 account_deleted
 */
export const zDeleteMeResponse = z.void();

/**
 * The stored user
 */
export const zGetMeResponse = zUser;

/**
 * The stored user
 */
export const zPatchMeResponse = zUser;

/**
 * The stored user
 */
export const zPutMeResponse = zUser;

/**
 * Changed
 */
export const zChangePasswordResponse = z.void();

/**
 * A streamed ZIP archive
 */
export const zExportAccountResponse = z.string();

/**
 * Pulled and rejected changes
 */
export const zSyncChangesResponse = zSyncResponse;

/**
 * One page
 */
export const zListFocusSessionsResponse = z.object({
    items: z.array(zFocusSession),
    nextCursor: z.string().nullable()
});

/**
 * One page
 */
export const zListGoalsResponse = z.object({
    items: z.array(zGoal),
    nextCursor: z.string().nullable()
});

/**
 * One page
 */
export const zListTasksResponse = z.object({
    items: z.array(zTask),
    nextCursor: z.string().nullable()
});

/**
 * One page
 */
export const zListRoutinesResponse = z.object({
    items: z.array(zRoutine),
    nextCursor: z.string().nullable()
});

/**
 * One page
 */
export const zListAttackRunsResponse = z.object({
    items: z.array(zAttackRun),
    nextCursor: z.string().nullable()
});

/**
 * One page
 */
export const zListAttackBlocksResponse = z.object({
    items: z.array(zAttackBlock),
    nextCursor: z.string().nullable()
});

/**
 * One page
 */
export const zListRemindersResponse = z.object({
    items: z.array(zReminder),
    nextCursor: z.string().nullable()
});

/**
 * One page
 */
export const zListReminderFiresResponse = z.object({
    items: z.array(zReminderFire),
    nextCursor: z.string().nullable()
});

/**
 * One page
 */
export const zListInsightsResponse = z.object({
    items: z.array(zInsight),
    nextCursor: z.string().nullable()
});

/**
 * One page
 */
export const zListAlbumItemsResponse = z.object({
    items: z.array(zAlbumItem),
    nextCursor: z.string().nullable()
});

/**
 * The item that was already stored under this id
 */
export const zUploadAlbumItemResponse = zAlbumItem;

/**
 * The stored row, which is the earlier one if it won
 */
export const zPutFocusSessionResponse = z.union([
    zFocusSession,
    zTombstone
]);

/**
 * The stored row, which is the earlier one if it won
 */
export const zPutGoalResponse = z.union([
    zGoal,
    zTombstone
]);

/**
 * The stored row, which is the earlier one if it won
 */
export const zPutTaskResponse = z.union([
    zTask,
    zTombstone
]);

/**
 * The stored row, which is the earlier one if it won
 */
export const zPutRoutineResponse = z.union([
    zRoutine,
    zTombstone
]);

/**
 * The stored row, which is the earlier one if it won
 */
export const zPutAttackRunResponse = z.union([
    zAttackRun,
    zTombstone
]);

/**
 * The stored row, which is the earlier one if it won
 */
export const zPutAttackBlockResponse = z.union([
    zAttackBlock,
    zTombstone
]);

/**
 * The stored row, which is the earlier one if it won
 */
export const zPutReminderResponse = z.union([
    zReminder,
    zTombstone
]);

/**
 * The stored row, which is the earlier one if it won
 */
export const zPutReminderFireResponse = z.union([
    zReminderFire,
    zTombstone
]);

/**
 * One entry per requested week
 */
export const zBreakDownGoalResponse = zGoalBreakdown;

/**
 * The latest insight
 */
export const zGenerateInsightResponse = zInsight;

/**
 * Blocks that add up to the remaining minutes
 */
export const zReplanBlocksResponse = zReplan;

/**
 * The file
 */
export const zGetAlbumItemMediaResponse = z.string();

/**
 * The file
 */
export const zGetAlbumItemThumbnailResponse = z.string();

/**
 * Deleted, or no item had this id
 */
export const zDeleteAlbumItemResponse = z.void();

/**
 * Removed, or none was registered
 */
export const zDeletePushTokenResponse = z.void();

/**
 * Registered
 */
export const zPutPushTokenResponse = z.void();

/**
 * Server-sent events, with comment lines as heartbeats
 */
export const zStreamEventsResponse = z.string();
