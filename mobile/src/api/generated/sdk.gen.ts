// @ts-nocheck

import { type Client, formDataBodySerializer, type Options as Options2, type TDataShape } from './client';
import type { BreakDownGoalData, BreakDownGoalErrors, BreakDownGoalResponses, ChangePasswordData, ChangePasswordErrors, ChangePasswordResponses, ConfirmPasswordResetData, ConfirmPasswordResetErrors, ConfirmPasswordResetResponses, DeleteAlbumItemData, DeleteAlbumItemErrors, DeleteAlbumItemResponses, DeleteMeData, DeleteMeErrors, DeleteMeResponses, DeletePushTokenData, DeletePushTokenErrors, DeletePushTokenResponses, ExportAccountData, ExportAccountErrors, ExportAccountResponses, GenerateInsightData, GenerateInsightErrors, GenerateInsightResponses, GetAlbumItemMediaData, GetAlbumItemMediaErrors, GetAlbumItemMediaResponses, GetAlbumItemThumbnailData, GetAlbumItemThumbnailErrors, GetAlbumItemThumbnailResponses, GetAuthOptionsData, GetAuthOptionsErrors, GetAuthOptionsResponses, GetLivenessData, GetLivenessErrors, GetLivenessResponses, GetMeData, GetMeErrors, GetMeResponses, GetReadinessData, GetReadinessErrors, GetReadinessResponses, ListAlbumItemsData, ListAlbumItemsErrors, ListAlbumItemsResponses, ListAttackBlocksData, ListAttackBlocksErrors, ListAttackBlocksResponses, ListAttackRunsData, ListAttackRunsErrors, ListAttackRunsResponses, ListFocusSessionsData, ListFocusSessionsErrors, ListFocusSessionsResponses, ListGoalsData, ListGoalsErrors, ListGoalsResponses, ListInsightsData, ListInsightsErrors, ListInsightsResponses, ListReminderFiresData, ListReminderFiresErrors, ListReminderFiresResponses, ListRemindersData, ListRemindersErrors, ListRemindersResponses, ListRoutinesData, ListRoutinesErrors, ListRoutinesResponses, ListTasksData, ListTasksErrors, ListTasksResponses, PatchMeData, PatchMeErrors, PatchMeResponses, PutAttackBlockData, PutAttackBlockErrors, PutAttackBlockResponses, PutAttackRunData, PutAttackRunErrors, PutAttackRunResponses, PutFocusSessionData, PutFocusSessionErrors, PutFocusSessionResponses, PutGoalData, PutGoalErrors, PutGoalResponses, PutMeData, PutMeErrors, PutMeResponses, PutPushTokenData, PutPushTokenErrors, PutPushTokenResponses, PutReminderData, PutReminderErrors, PutReminderFireData, PutReminderFireErrors, PutReminderFireResponses, PutReminderResponses, PutRoutineData, PutRoutineErrors, PutRoutineResponses, PutTaskData, PutTaskErrors, PutTaskResponses, ReplanBlocksData, ReplanBlocksErrors, ReplanBlocksResponses, RequestPasswordResetData, RequestPasswordResetErrors, RequestPasswordResetResponses, SignInData, SignInErrors, SignInResponses, SignOutData, SignOutErrors, SignOutResponses, SignUpData, SignUpErrors, SignUpResponses, StreamEventsData, StreamEventsErrors, StreamEventsResponse, StreamEventsResponses, SyncChangesData, SyncChangesErrors, SyncChangesResponses, UploadAlbumItemData, UploadAlbumItemErrors, UploadAlbumItemResponses } from './types.gen';
import { zBreakDownGoalResponse, zChangePasswordResponse, zConfirmPasswordResetResponse, zDeleteAlbumItemResponse, zDeleteMeResponse, zDeletePushTokenResponse, zExportAccountResponse, zGenerateInsightResponse, zGetAlbumItemMediaResponse, zGetAlbumItemThumbnailResponse, zGetAuthOptionsResponse, zGetLivenessResponse, zGetMeResponse, zGetReadinessResponse, zListAlbumItemsResponse, zListAttackBlocksResponse, zListAttackRunsResponse, zListFocusSessionsResponse, zListGoalsResponse, zListInsightsResponse, zListReminderFiresResponse, zListRemindersResponse, zListRoutinesResponse, zListTasksResponse, zPatchMeResponse, zPutAttackBlockResponse, zPutAttackRunResponse, zPutFocusSessionResponse, zPutGoalResponse, zPutMeResponse, zPutPushTokenResponse, zPutReminderFireResponse, zPutReminderResponse, zPutRoutineResponse, zPutTaskResponse, zReplanBlocksResponse, zSignInResponse, zSignOutResponse, zSignUpResponse, zStreamEventsResponse, zSyncChangesResponse, zUploadAlbumItemResponse } from './zod.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: Record<string, unknown>;
};

/**
 * Report that the process is running
 */
export const getLiveness = <ThrowOnError extends boolean = true>(options: Options<GetLivenessData, ThrowOnError>) => options.client.get<GetLivenessResponses, GetLivenessErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetLivenessResponse.parseAsync(data),
    url: '/healthz',
    ...options
});

/**
 * Report that the database responds
 */
export const getReadiness = <ThrowOnError extends boolean = true>(options: Options<GetReadinessData, ThrowOnError>) => options.client.get<GetReadinessResponses, GetReadinessErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetReadinessResponse.parseAsync(data),
    url: '/readyz',
    ...options
});

/**
 * Create an account
 */
export const signUp = <ThrowOnError extends boolean = true>(options: Options<SignUpData, ThrowOnError>) => options.client.post<SignUpResponses, SignUpErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSignUpResponse.parseAsync(data),
    url: '/v1/auth/sign-up',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Exchange an email address and a password for a token
 */
export const signIn = <ThrowOnError extends boolean = true>(options: Options<SignInData, ThrowOnError>) => options.client.post<SignInResponses, SignInErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSignInResponse.parseAsync(data),
    url: '/v1/auth/sign-in',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Revoke the bearer token and its push token
 */
export const signOut = <ThrowOnError extends boolean = true>(options: Options<SignOutData, ThrowOnError>) => options.client.post<SignOutResponses, SignOutErrors, ThrowOnError>({
    responseValidator: async (data) => await zSignOutResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/auth/sign-out',
    ...options
});

/**
 * Report which optional sign-in features are configured
 */
export const getAuthOptions = <ThrowOnError extends boolean = true>(options: Options<GetAuthOptionsData, ThrowOnError>) => options.client.get<GetAuthOptionsResponses, GetAuthOptionsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetAuthOptionsResponse.parseAsync(data),
    url: '/v1/auth/options',
    ...options
});

/**
 * Mail a six-digit reset code
 */
export const requestPasswordReset = <ThrowOnError extends boolean = true>(options: Options<RequestPasswordResetData, ThrowOnError>) => options.client.post<RequestPasswordResetResponses, RequestPasswordResetErrors, ThrowOnError>({
    url: '/v1/auth/password-reset',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Set a new password with a reset code, and revoke all earlier tokens
 */
export const confirmPasswordReset = <ThrowOnError extends boolean = true>(options: Options<ConfirmPasswordResetData, ThrowOnError>) => options.client.post<ConfirmPasswordResetResponses, ConfirmPasswordResetErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zConfirmPasswordResetResponse.parseAsync(data),
    url: '/v1/auth/password-reset/confirm',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete the account with all its rows and media
 */
export const deleteMe = <ThrowOnError extends boolean = true>(options: Options<DeleteMeData, ThrowOnError>) => options.client.delete<DeleteMeResponses, DeleteMeErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteMeResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/me',
    ...options
});

/**
 * Read the signed-in user
 */
export const getMe = <ThrowOnError extends boolean = true>(options: Options<GetMeData, ThrowOnError>) => options.client.get<GetMeResponses, GetMeErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetMeResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/me',
    ...options
});

/**
 * Change some fields; a change of timezone alone leaves updatedAt as it is
 */
export const patchMe = <ThrowOnError extends boolean = true>(options: Options<PatchMeData, ThrowOnError>) => options.client.patch<PatchMeResponses, PatchMeErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPatchMeResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/me',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Replace the profile, unless the stored one has a later updatedAt
 */
export const putMe = <ThrowOnError extends boolean = true>(options: Options<PutMeData, ThrowOnError>) => options.client.put<PutMeResponses, PutMeErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPutMeResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/me',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Change the password, and revoke the other tokens
 */
export const changePassword = <ThrowOnError extends boolean = true>(options: Options<ChangePasswordData, ThrowOnError>) => options.client.put<ChangePasswordResponses, ChangePasswordErrors, ThrowOnError>({
    responseValidator: async (data) => await zChangePasswordResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/me/password',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Download all rows as JSON, with the media
 */
export const exportAccount = <ThrowOnError extends boolean = true>(options: Options<ExportAccountData, ThrowOnError>) => options.client.get<ExportAccountResponses, ExportAccountErrors, ThrowOnError>({
    responseType: 'blob',
    responseValidator: async (data) => await zExportAccountResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/me/export',
    ...options
});

/**
 * Push local changes, and pull the changes after syncCursor
 */
export const syncChanges = <ThrowOnError extends boolean = true>(options: Options<SyncChangesData, ThrowOnError>) => options.client.post<SyncChangesResponses, SyncChangesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSyncChangesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/sync',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List live rows in id order
 */
export const listFocusSessions = <ThrowOnError extends boolean = true>(options: Options<ListFocusSessionsData, ThrowOnError>) => options.client.get<ListFocusSessionsResponses, ListFocusSessionsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListFocusSessionsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/focus-sessions',
    ...options
});

/**
 * List live rows in id order
 */
export const listGoals = <ThrowOnError extends boolean = true>(options: Options<ListGoalsData, ThrowOnError>) => options.client.get<ListGoalsResponses, ListGoalsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListGoalsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/goals',
    ...options
});

/**
 * List live rows in id order
 */
export const listTasks = <ThrowOnError extends boolean = true>(options: Options<ListTasksData, ThrowOnError>) => options.client.get<ListTasksResponses, ListTasksErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListTasksResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/tasks',
    ...options
});

/**
 * List live rows in id order
 */
export const listRoutines = <ThrowOnError extends boolean = true>(options: Options<ListRoutinesData, ThrowOnError>) => options.client.get<ListRoutinesResponses, ListRoutinesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListRoutinesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/routines',
    ...options
});

/**
 * List live rows in id order
 */
export const listAttackRuns = <ThrowOnError extends boolean = true>(options: Options<ListAttackRunsData, ThrowOnError>) => options.client.get<ListAttackRunsResponses, ListAttackRunsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListAttackRunsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/attack-runs',
    ...options
});

/**
 * List live rows in id order
 */
export const listAttackBlocks = <ThrowOnError extends boolean = true>(options: Options<ListAttackBlocksData, ThrowOnError>) => options.client.get<ListAttackBlocksResponses, ListAttackBlocksErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListAttackBlocksResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/attack-blocks',
    ...options
});

/**
 * List live rows in id order
 */
export const listReminders = <ThrowOnError extends boolean = true>(options: Options<ListRemindersData, ThrowOnError>) => options.client.get<ListRemindersResponses, ListRemindersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListRemindersResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/reminders',
    ...options
});

/**
 * List live rows in id order
 */
export const listReminderFires = <ThrowOnError extends boolean = true>(options: Options<ListReminderFiresData, ThrowOnError>) => options.client.get<ListReminderFiresResponses, ListReminderFiresErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListReminderFiresResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/reminder-fires',
    ...options
});

/**
 * List live rows in id order
 */
export const listInsights = <ThrowOnError extends boolean = true>(options: Options<ListInsightsData, ThrowOnError>) => options.client.get<ListInsightsResponses, ListInsightsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListInsightsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/insights',
    ...options
});

/**
 * List live rows in id order
 */
export const listAlbumItems = <ThrowOnError extends boolean = true>(options: Options<ListAlbumItemsData, ThrowOnError>) => options.client.get<ListAlbumItemsResponses, ListAlbumItemsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListAlbumItemsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/album-items',
    ...options
});

/**
 * Store a photo or video of a completed task
 */
export const uploadAlbumItem = <ThrowOnError extends boolean = true>(options: Options<UploadAlbumItemData, ThrowOnError>) => options.client.post<UploadAlbumItemResponses, UploadAlbumItemErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    responseValidator: async (data) => await zUploadAlbumItemResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/album-items',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Create, replace or delete one row, by the rules of sync
 */
export const putFocusSession = <ThrowOnError extends boolean = true>(options: Options<PutFocusSessionData, ThrowOnError>) => options.client.put<PutFocusSessionResponses, PutFocusSessionErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPutFocusSessionResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/focus-sessions/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create, replace or delete one row, by the rules of sync
 */
export const putGoal = <ThrowOnError extends boolean = true>(options: Options<PutGoalData, ThrowOnError>) => options.client.put<PutGoalResponses, PutGoalErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPutGoalResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/goals/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create, replace or delete one row, by the rules of sync
 */
export const putTask = <ThrowOnError extends boolean = true>(options: Options<PutTaskData, ThrowOnError>) => options.client.put<PutTaskResponses, PutTaskErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPutTaskResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/tasks/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create, replace or delete one row, by the rules of sync
 */
export const putRoutine = <ThrowOnError extends boolean = true>(options: Options<PutRoutineData, ThrowOnError>) => options.client.put<PutRoutineResponses, PutRoutineErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPutRoutineResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/routines/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create, replace or delete one row, by the rules of sync
 */
export const putAttackRun = <ThrowOnError extends boolean = true>(options: Options<PutAttackRunData, ThrowOnError>) => options.client.put<PutAttackRunResponses, PutAttackRunErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPutAttackRunResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/attack-runs/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create, replace or delete one row, by the rules of sync
 */
export const putAttackBlock = <ThrowOnError extends boolean = true>(options: Options<PutAttackBlockData, ThrowOnError>) => options.client.put<PutAttackBlockResponses, PutAttackBlockErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPutAttackBlockResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/attack-blocks/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create, replace or delete one row, by the rules of sync
 */
export const putReminder = <ThrowOnError extends boolean = true>(options: Options<PutReminderData, ThrowOnError>) => options.client.put<PutReminderResponses, PutReminderErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPutReminderResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/reminders/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create, replace or delete one row, by the rules of sync
 */
export const putReminderFire = <ThrowOnError extends boolean = true>(options: Options<PutReminderFireData, ThrowOnError>) => options.client.put<PutReminderFireResponses, PutReminderFireErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPutReminderFireResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/reminder-fires/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Propose weekly tasks for a goal, without storing them
 */
export const breakDownGoal = <ThrowOnError extends boolean = true>(options: Options<BreakDownGoalData, ThrowOnError>) => options.client.post<BreakDownGoalResponses, BreakDownGoalErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zBreakDownGoalResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/ai/goal-breakdown',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Generate and store an insight from the last 30 days of sessions
 */
export const generateInsight = <ThrowOnError extends boolean = true>(options: Options<GenerateInsightData, ThrowOnError>) => options.client.post<GenerateInsightResponses, GenerateInsightErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGenerateInsightResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/ai/insights',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Split the remaining minutes of a time-attack run into blocks, without storing them
 */
export const replanBlocks = <ThrowOnError extends boolean = true>(options: Options<ReplanBlocksData, ThrowOnError>) => options.client.post<ReplanBlocksResponses, ReplanBlocksErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zReplanBlocksResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/ai/replan',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Download the photo or video
 */
export const getAlbumItemMedia = <ThrowOnError extends boolean = true>(options: Options<GetAlbumItemMediaData, ThrowOnError>) => options.client.get<GetAlbumItemMediaResponses, GetAlbumItemMediaErrors, ThrowOnError>({
    responseType: 'blob',
    responseValidator: async (data) => await zGetAlbumItemMediaResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/album-items/{id}/media',
    ...options
});

/**
 * Download the square thumbnail; a video that was uploaded without one has none
 */
export const getAlbumItemThumbnail = <ThrowOnError extends boolean = true>(options: Options<GetAlbumItemThumbnailData, ThrowOnError>) => options.client.get<GetAlbumItemThumbnailResponses, GetAlbumItemThumbnailErrors, ThrowOnError>({
    responseType: 'blob',
    responseValidator: async (data) => await zGetAlbumItemThumbnailResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/album-items/{id}/thumbnail',
    ...options
});

/**
 * Delete the item and its files; the id can never be uploaded afterwards
 */
export const deleteAlbumItem = <ThrowOnError extends boolean = true>(options: Options<DeleteAlbumItemData, ThrowOnError>) => options.client.delete<DeleteAlbumItemResponses, DeleteAlbumItemErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteAlbumItemResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/album-items/{id}',
    ...options
});

/**
 * Remove the push token that was registered with this bearer token
 */
export const deletePushToken = <ThrowOnError extends boolean = true>(options: Options<DeletePushTokenData, ThrowOnError>) => options.client.delete<DeletePushTokenResponses, DeletePushTokenErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeletePushTokenResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/push-tokens',
    ...options
});

/**
 * Register this installation's push token
 */
export const putPushToken = <ThrowOnError extends boolean = true>(options: Options<PutPushTokenData, ThrowOnError>) => options.client.put<PutPushTokenResponses, PutPushTokenErrors, ThrowOnError>({
    responseValidator: async (data) => await zPutPushTokenResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/push-tokens',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Receive a `changed` event whenever another phone changes the account
 */
export const streamEvents = <ThrowOnError extends boolean = true>(options: Options<StreamEventsData, ThrowOnError, StreamEventsResponse>) => options.client.sse.get<StreamEventsResponses, StreamEventsErrors, ThrowOnError>({
    responseType: 'text',
    responseValidator: async (data) => await zStreamEventsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/v1/events',
    ...options
});
