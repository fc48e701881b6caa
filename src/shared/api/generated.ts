import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    signInWithGoogle: build.mutation<SignInWithGoogleApiResponse, SignInWithGoogleApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/auth/google`,
        method: 'POST',
        body: queryArg.googleCredentials,
      }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/auth/login`,
        method: 'POST',
        body: queryArg.credentials,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/api/v1/auth/logout`, method: 'POST' }),
    }),
    resetPassword: build.mutation<ResetPasswordApiResponse, ResetPasswordApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/auth/password-reset`,
        method: 'POST',
        body: queryArg.passwordReset,
      }),
    }),
    sendPasswordResetCode: build.mutation<
      SendPasswordResetCodeApiResponse,
      SendPasswordResetCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/api/v1/auth/password-reset/code`,
        method: 'POST',
        body: queryArg.emailRequest,
      }),
    }),
    registerAccount: build.mutation<RegisterAccountApiResponse, RegisterAccountApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/auth/register`,
        method: 'POST',
        body: queryArg.registration,
      }),
    }),
    searchCities: build.query<SearchCitiesApiResponse, SearchCitiesApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/cities`,
        params: {
          query: queryArg.query,
        },
      }),
    }),
    getServerConfig: build.query<GetServerConfigApiResponse, GetServerConfigApiArg>({
      query: () => ({ url: `/api/v1/config` }),
    }),
    listManagedVenues: build.query<ListManagedVenuesApiResponse, ListManagedVenuesApiArg>({
      query: () => ({ url: `/api/v1/manager/venues` }),
    }),
    getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/manager/venues/${queryArg.venueId}/dashboard`,
        params: {
          date: queryArg.date,
        },
      }),
    }),
    listManagedSeries: build.query<ListManagedSeriesApiResponse, ListManagedSeriesApiArg>({
      query: (queryArg) => ({ url: `/api/v1/manager/venues/${queryArg.venueId}/series` }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/api/v1/me` }),
    }),
    deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
      query: () => ({ url: `/api/v1/me`, method: 'DELETE' }),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: (queryArg) => ({ url: `/api/v1/me`, method: 'PATCH', body: queryArg.profileUpdate }),
    }),
    listBlockedPlayers: build.query<ListBlockedPlayersApiResponse, ListBlockedPlayersApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/me/blocks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getBlockStatus: build.query<GetBlockStatusApiResponse, GetBlockStatusApiArg>({
      query: (queryArg) => ({ url: `/api/v1/me/blocks/${queryArg.userId}` }),
    }),
    blockPlayer: build.mutation<BlockPlayerApiResponse, BlockPlayerApiArg>({
      query: (queryArg) => ({ url: `/api/v1/me/blocks/${queryArg.userId}`, method: 'PUT' }),
    }),
    unblockPlayer: build.mutation<UnblockPlayerApiResponse, UnblockPlayerApiArg>({
      query: (queryArg) => ({ url: `/api/v1/me/blocks/${queryArg.userId}`, method: 'DELETE' }),
    }),
    changeEmail: build.mutation<ChangeEmailApiResponse, ChangeEmailApiArg>({
      query: (queryArg) => ({ url: `/api/v1/me/email`, method: 'PUT', body: queryArg.emailChange }),
    }),
    verifyEmail: build.mutation<VerifyEmailApiResponse, VerifyEmailApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/me/email-verification`,
        method: 'POST',
        body: queryArg.emailVerification,
      }),
    }),
    sendEmailVerificationCode: build.mutation<
      SendEmailVerificationCodeApiResponse,
      SendEmailVerificationCodeApiArg
    >({
      query: () => ({ url: `/api/v1/me/email-verification/code`, method: 'POST' }),
    }),
    listFollowedVenues: build.query<ListFollowedVenuesApiResponse, ListFollowedVenuesApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/me/followed-venues`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listLedgerEntries: build.query<ListLedgerEntriesApiResponse, ListLedgerEntriesApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/me/ledger`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listLiveChallenges: build.query<ListLiveChallengesApiResponse, ListLiveChallengesApiArg>({
      query: () => ({ url: `/api/v1/me/live-challenges` }),
    }),
    getNotificationSettings: build.query<
      GetNotificationSettingsApiResponse,
      GetNotificationSettingsApiArg
    >({
      query: () => ({ url: `/api/v1/me/notification-settings` }),
    }),
    updateNotificationSettings: build.mutation<
      UpdateNotificationSettingsApiResponse,
      UpdateNotificationSettingsApiArg
    >({
      query: (queryArg) => ({
        url: `/api/v1/me/notification-settings`,
        method: 'PUT',
        body: queryArg.notificationSettings,
      }),
    }),
    changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/me/password`,
        method: 'PUT',
        body: queryArg.passwordChange,
      }),
    }),
    getPayoutOverview: build.query<GetPayoutOverviewApiResponse, GetPayoutOverviewApiArg>({
      query: () => ({ url: `/api/v1/me/payout-account` }),
    }),
    requestPayoutAccount: build.mutation<
      RequestPayoutAccountApiResponse,
      RequestPayoutAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/api/v1/me/payout-account`,
        method: 'PUT',
        body: queryArg.payoutAccountRequest,
      }),
    }),
    setProfilePhoto: build.mutation<SetProfilePhotoApiResponse, SetProfilePhotoApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/me/photo`,
        method: 'PUT',
        body: queryArg.profilePhotoUpdate,
      }),
    }),
    deleteProfilePhoto: build.mutation<DeleteProfilePhotoApiResponse, DeleteProfilePhotoApiArg>({
      query: () => ({ url: `/api/v1/me/photo`, method: 'DELETE' }),
    }),
    registerPushToken: build.mutation<RegisterPushTokenApiResponse, RegisterPushTokenApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/me/push-token`,
        method: 'PUT',
        body: queryArg.pushTokenRegistration,
      }),
    }),
    listMyGames: build.query<ListMyGamesApiResponse, ListMyGamesApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/me/timeslots`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          scope: queryArg.scope,
        },
      }),
    }),
    listUnreadChats: build.query<ListUnreadChatsApiResponse, ListUnreadChatsApiArg>({
      query: () => ({ url: `/api/v1/me/unread-chats` }),
    }),
    deleteMessage: build.mutation<DeleteMessageApiResponse, DeleteMessageApiArg>({
      query: (queryArg) => ({ url: `/api/v1/messages/${queryArg.messageId}`, method: 'DELETE' }),
    }),
    reportMessage: build.mutation<ReportMessageApiResponse, ReportMessageApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/messages/${queryArg.messageId}/reports`,
        method: 'POST',
        body: queryArg.safetyReportCreation,
      }),
    }),
    getModerationCounts: build.query<GetModerationCountsApiResponse, GetModerationCountsApiArg>({
      query: () => ({ url: `/api/v1/moderation/counts` }),
    }),
    listFeeds: build.query<ListFeedsApiResponse, ListFeedsApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/feeds`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createFeed: build.mutation<CreateFeedApiResponse, CreateFeedApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/feeds`,
        method: 'POST',
        body: queryArg.feedSettings,
      }),
    }),
    getFeed: build.query<GetFeedApiResponse, GetFeedApiArg>({
      query: (queryArg) => ({ url: `/api/v1/moderation/feeds/${queryArg.feedId}` }),
    }),
    updateFeed: build.mutation<UpdateFeedApiResponse, UpdateFeedApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/feeds/${queryArg.feedId}`,
        method: 'PUT',
        body: queryArg.feedSettings,
      }),
    }),
    deleteFeed: build.mutation<DeleteFeedApiResponse, DeleteFeedApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/feeds/${queryArg.feedId}`,
        method: 'DELETE',
      }),
    }),
    pauseFeed: build.mutation<PauseFeedApiResponse, PauseFeedApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/feeds/${queryArg.feedId}/pause`,
        method: 'POST',
      }),
    }),
    resumeFeed: build.mutation<ResumeFeedApiResponse, ResumeFeedApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/feeds/${queryArg.feedId}/resume`,
        method: 'POST',
      }),
    }),
    runFeed: build.mutation<RunFeedApiResponse, RunFeedApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/feeds/${queryArg.feedId}/run`,
        method: 'POST',
      }),
    }),
    listPayoutQueue: build.query<ListPayoutQueueApiResponse, ListPayoutQueueApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/payout-accounts`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          queue: queryArg.queue,
        },
      }),
    }),
    activatePayoutAccount: build.mutation<
      ActivatePayoutAccountApiResponse,
      ActivatePayoutAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/api/v1/moderation/payout-accounts/${queryArg.userId}/activate`,
        method: 'POST',
        body: queryArg.payoutAccountActivation,
      }),
    }),
    recordPayout: build.mutation<RecordPayoutApiResponse, RecordPayoutApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/payout-accounts/${queryArg.userId}/payouts`,
        method: 'POST',
        body: queryArg.payoutCreation,
      }),
    }),
    rejectPayoutAccount: build.mutation<RejectPayoutAccountApiResponse, RejectPayoutAccountApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/payout-accounts/${queryArg.userId}/reject`,
        method: 'POST',
        body: queryArg.payoutAccountRejection,
      }),
    }),
    listFailingRefunds: build.query<ListFailingRefundsApiResponse, ListFailingRefundsApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/refunds`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    retryRefund: build.mutation<RetryRefundApiResponse, RetryRefundApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/refunds/${queryArg.refundId}/retry`,
        method: 'POST',
      }),
    }),
    listSafetyReports: build.query<ListSafetyReportsApiResponse, ListSafetyReportsApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/safety-reports`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    resolveSafetyReport: build.mutation<ResolveSafetyReportApiResponse, ResolveSafetyReportApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/safety-reports/${queryArg.reportId}/resolve`,
        method: 'POST',
        body: queryArg.safetyDecision,
      }),
    }),
    listSuspendedPlayers: build.query<ListSuspendedPlayersApiResponse, ListSuspendedPlayersApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/suspensions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    liftSuspension: build.mutation<LiftSuspensionApiResponse, LiftSuspensionApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/suspensions/${queryArg.userId}`,
        method: 'DELETE',
      }),
    }),
    listVenueClaims: build.query<ListVenueClaimsApiResponse, ListVenueClaimsApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/venue-claims`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    approveVenueClaim: build.mutation<ApproveVenueClaimApiResponse, ApproveVenueClaimApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/venue-claims/${queryArg.claimId}/approve`,
        method: 'POST',
      }),
    }),
    rejectVenueClaim: build.mutation<RejectVenueClaimApiResponse, RejectVenueClaimApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/venue-claims/${queryArg.claimId}/reject`,
        method: 'POST',
        body: queryArg.claimRejection,
      }),
    }),
    listVenueReports: build.query<ListVenueReportsApiResponse, ListVenueReportsApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/venue-reports`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    resolveVenueReport: build.mutation<ResolveVenueReportApiResponse, ResolveVenueReportApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/venue-reports/${queryArg.reportId}/resolve`,
        method: 'POST',
      }),
    }),
    listPendingVenues: build.query<ListPendingVenuesApiResponse, ListPendingVenuesApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/venues`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getVenueModeration: build.query<GetVenueModerationApiResponse, GetVenueModerationApiArg>({
      query: (queryArg) => ({ url: `/api/v1/moderation/venues/${queryArg.venueId}` }),
    }),
    editVenue: build.mutation<EditVenueApiResponse, EditVenueApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/venues/${queryArg.venueId}`,
        method: 'PATCH',
        body: queryArg.venueEdit,
      }),
    }),
    approveVenue: build.mutation<ApproveVenueApiResponse, ApproveVenueApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/venues/${queryArg.venueId}/approve`,
        method: 'POST',
      }),
    }),
    addVenueManager: build.mutation<AddVenueManagerApiResponse, AddVenueManagerApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/venues/${queryArg.venueId}/managers`,
        method: 'POST',
        body: queryArg.venueManagerAddition,
      }),
    }),
    removeVenueManager: build.mutation<RemoveVenueManagerApiResponse, RemoveVenueManagerApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/venues/${queryArg.venueId}/managers/${queryArg.userId}`,
        method: 'DELETE',
      }),
    }),
    mergeVenue: build.mutation<MergeVenueApiResponse, MergeVenueApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/venues/${queryArg.venueId}/merge`,
        method: 'POST',
        body: queryArg.venueMerge,
      }),
    }),
    moderateVenuePhoto: build.mutation<ModerateVenuePhotoApiResponse, ModerateVenuePhotoApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/venues/${queryArg.venueId}/photos/${queryArg.photoId}`,
        method: 'DELETE',
      }),
    }),
    rejectVenue: build.mutation<RejectVenueApiResponse, RejectVenueApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/venues/${queryArg.venueId}/reject`,
        method: 'POST',
        body: queryArg.venueRejection,
      }),
    }),
    unverifyVenue: build.mutation<UnverifyVenueApiResponse, UnverifyVenueApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/venues/${queryArg.venueId}/unverify`,
        method: 'POST',
      }),
    }),
    verifyVenue: build.mutation<VerifyVenueApiResponse, VerifyVenueApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/moderation/venues/${queryArg.venueId}/verify`,
        method: 'POST',
        body: queryArg.venueVerification,
      }),
    }),
    listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markNotificationRead: build.mutation<
      MarkNotificationReadApiResponse,
      MarkNotificationReadApiArg
    >({
      query: (queryArg) => ({
        url: `/api/v1/notifications/${queryArg.notificationId}/read`,
        method: 'PUT',
      }),
    }),
    markInboxRead: build.mutation<MarkInboxReadApiResponse, MarkInboxReadApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/notifications/read`,
        method: 'PUT',
        body: queryArg.inboxReadMarker,
      }),
    }),
    getUnreadNotificationCount: build.query<
      GetUnreadNotificationCountApiResponse,
      GetUnreadNotificationCountApiArg
    >({
      query: () => ({ url: `/api/v1/notifications/unread-count` }),
    }),
    receivePaymentWebhook: build.mutation<
      ReceivePaymentWebhookApiResponse,
      ReceivePaymentWebhookApiArg
    >({
      query: () => ({ url: `/api/v1/payment-webhook`, method: 'POST' }),
    }),
    listPayments: build.query<ListPaymentsApiResponse, ListPaymentsApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/payments`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getPayment: build.query<GetPaymentApiResponse, GetPaymentApiArg>({
      query: (queryArg) => ({ url: `/api/v1/payments/${queryArg.paymentId}` }),
    }),
    uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
      query: (queryArg) => ({ url: `/api/v1/photos`, method: 'POST', body: queryArg.photoUpload }),
    }),
    getPlayer: build.query<GetPlayerApiResponse, GetPlayerApiArg>({
      query: (queryArg) => ({ url: `/api/v1/players/${queryArg.userId}` }),
    }),
    reportPlayer: build.mutation<ReportPlayerApiResponse, ReportPlayerApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/players/${queryArg.userId}/reports`,
        method: 'POST',
        body: queryArg.safetyReportCreation,
      }),
    }),
    createSeries: build.mutation<CreateSeriesApiResponse, CreateSeriesApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslot-series`,
        method: 'POST',
        body: queryArg.seriesCreation,
      }),
    }),
    getSeries: build.query<GetSeriesApiResponse, GetSeriesApiArg>({
      query: (queryArg) => ({ url: `/api/v1/timeslot-series/${queryArg.seriesId}` }),
    }),
    updateSeries: build.mutation<UpdateSeriesApiResponse, UpdateSeriesApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslot-series/${queryArg.seriesId}`,
        method: 'PATCH',
        body: queryArg.seriesUpdate,
      }),
    }),
    cancelSeries: build.mutation<CancelSeriesApiResponse, CancelSeriesApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslot-series/${queryArg.seriesId}/cancel`,
        method: 'POST',
        body: queryArg.seriesScope,
      }),
    }),
    searchTimeslots: build.query<SearchTimeslotsApiResponse, SearchTimeslotsApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          lat: queryArg.lat,
          lng: queryArg.lng,
          radiusKm: queryArg.radiusKm,
          venueId: queryArg.venueId,
          startFrom: queryArg.startFrom,
          startTo: queryArg.startTo,
          firstDate: queryArg.firstDate,
          lastDate: queryArg.lastDate,
          kind: queryArg.kind,
          query: queryArg.query,
          hasSpots: queryArg.hasSpots,
          skill: queryArg.skill,
        },
      }),
    }),
    createTimeslot: build.mutation<CreateTimeslotApiResponse, CreateTimeslotApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots`,
        method: 'POST',
        body: queryArg.timeslotCreation,
      }),
    }),
    getTimeslot: build.query<GetTimeslotApiResponse, GetTimeslotApiArg>({
      query: (queryArg) => ({ url: `/api/v1/timeslots/${queryArg.timeslotId}` }),
    }),
    updateTimeslot: build.mutation<UpdateTimeslotApiResponse, UpdateTimeslotApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots/${queryArg.timeslotId}`,
        method: 'PATCH',
        body: queryArg.timeslotUpdate,
      }),
    }),
    joinTimeslot: build.mutation<JoinTimeslotApiResponse, JoinTimeslotApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots/${queryArg.timeslotId}/attendance`,
        method: 'PUT',
        body: queryArg.bookingRequest,
      }),
    }),
    leaveTimeslot: build.mutation<LeaveTimeslotApiResponse, LeaveTimeslotApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots/${queryArg.timeslotId}/attendance`,
        method: 'DELETE',
      }),
    }),
    listBookings: build.query<ListBookingsApiResponse, ListBookingsApiArg>({
      query: (queryArg) => ({ url: `/api/v1/timeslots/${queryArg.timeslotId}/attendees` }),
    }),
    removeAttendee: build.mutation<RemoveAttendeeApiResponse, RemoveAttendeeApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots/${queryArg.timeslotId}/attendees/${queryArg.userId}`,
        method: 'DELETE',
      }),
    }),
    cancelTimeslot: build.mutation<CancelTimeslotApiResponse, CancelTimeslotApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots/${queryArg.timeslotId}/cancel`,
        method: 'POST',
      }),
    }),
    getChallenge: build.query<GetChallengeApiResponse, GetChallengeApiArg>({
      query: (queryArg) => ({ url: `/api/v1/timeslots/${queryArg.timeslotId}/challenge` }),
    }),
    startCheckout: build.mutation<StartCheckoutApiResponse, StartCheckoutApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots/${queryArg.timeslotId}/checkout`,
        method: 'POST',
        body: queryArg.bookingRequest,
      }),
    }),
    addInterest: build.mutation<AddInterestApiResponse, AddInterestApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots/${queryArg.timeslotId}/interest`,
        method: 'PUT',
      }),
    }),
    removeInterest: build.mutation<RemoveInterestApiResponse, RemoveInterestApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots/${queryArg.timeslotId}/interest`,
        method: 'DELETE',
      }),
    }),
    getTimeslotManagement: build.query<
      GetTimeslotManagementApiResponse,
      GetTimeslotManagementApiArg
    >({
      query: (queryArg) => ({ url: `/api/v1/timeslots/${queryArg.timeslotId}/management` }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots/${queryArg.timeslotId}/messages`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createMessage: build.mutation<CreateMessageApiResponse, CreateMessageApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots/${queryArg.timeslotId}/messages`,
        method: 'POST',
        body: queryArg.messageCreation,
      }),
    }),
    markChatRead: build.mutation<MarkChatReadApiResponse, MarkChatReadApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/timeslots/${queryArg.timeslotId}/read-marker`,
        method: 'PUT',
        body: queryArg.chatReadReceipt,
      }),
    }),
    searchVenues: build.query<SearchVenuesApiResponse, SearchVenuesApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/venues`,
        params: {
          query: queryArg.query,
          lat: queryArg.lat,
          lng: queryArg.lng,
        },
      }),
    }),
    createVenue: build.mutation<CreateVenueApiResponse, CreateVenueApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/venues`,
        method: 'POST',
        body: queryArg.venueCreation,
      }),
    }),
    getVenue: build.query<GetVenueApiResponse, GetVenueApiArg>({
      query: (queryArg) => ({ url: `/api/v1/venues/${queryArg.venueId}` }),
    }),
    claimVenue: build.mutation<ClaimVenueApiResponse, ClaimVenueApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/venues/${queryArg.venueId}/claim`,
        method: 'PUT',
        body: queryArg.venueClaimCreation,
      }),
    }),
    followVenue: build.mutation<FollowVenueApiResponse, FollowVenueApiArg>({
      query: (queryArg) => ({ url: `/api/v1/venues/${queryArg.venueId}/follow`, method: 'PUT' }),
    }),
    unfollowVenue: build.mutation<UnfollowVenueApiResponse, UnfollowVenueApiArg>({
      query: (queryArg) => ({ url: `/api/v1/venues/${queryArg.venueId}/follow`, method: 'DELETE' }),
    }),
    addVenuePhotos: build.mutation<AddVenuePhotosApiResponse, AddVenuePhotosApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/venues/${queryArg.venueId}/photos`,
        method: 'POST',
        body: queryArg.venuePhotoAddition,
      }),
    }),
    removeVenuePhoto: build.mutation<RemoveVenuePhotoApiResponse, RemoveVenuePhotoApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/venues/${queryArg.venueId}/photos/${queryArg.photoId}`,
        method: 'DELETE',
      }),
    }),
    reportVenue: build.mutation<ReportVenueApiResponse, ReportVenueApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/venues/${queryArg.venueId}/reports`,
        method: 'POST',
        body: queryArg.venueReportCreation,
      }),
    }),
    getVenueSchedule: build.query<GetVenueScheduleApiResponse, GetVenueScheduleApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/venues/${queryArg.venueId}/schedule`,
        params: {
          date: queryArg.date,
        },
      }),
    }),
    getTimeslotOptions: build.query<GetTimeslotOptionsApiResponse, GetTimeslotOptionsApiArg>({
      query: (queryArg) => ({ url: `/api/v1/venues/${queryArg.venueId}/timeslot-options` }),
    }),
    listNearbyVenues: build.query<ListNearbyVenuesApiResponse, ListNearbyVenuesApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/venues/nearby`,
        params: {
          lat: queryArg.lat,
          lng: queryArg.lng,
          name: queryArg.name,
        },
      }),
    }),
    getVenuePins: build.query<GetVenuePinsApiResponse, GetVenuePinsApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/venues/pins`,
        params: {
          west: queryArg.west,
          south: queryArg.south,
          east: queryArg.east,
          north: queryArg.north,
          surface: queryArg.surface,
          verifiedOnly: queryArg.verifiedOnly,
          hasSlotsToday: queryArg.hasSlotsToday,
        },
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    socketPayloads: build.query<SocketPayloadsApiResponse, SocketPayloadsApiArg>({
      query: () => ({ url: `/socket.io/` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type SignInWithGoogleApiResponse = /** status 200 OK */ AuthSession;
export type SignInWithGoogleApiArg = {
  googleCredentials: GoogleCredentials;
};
export type SignInApiResponse = /** status 200 OK */ AuthSession;
export type SignInApiArg = {
  credentials: Credentials;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type ResetPasswordApiResponse = /** status 200 OK */ AuthSession;
export type ResetPasswordApiArg = {
  passwordReset: PasswordReset;
};
export type SendPasswordResetCodeApiResponse = unknown;
export type SendPasswordResetCodeApiArg = {
  emailRequest: EmailRequest;
};
export type RegisterAccountApiResponse = /** status 201 Created */ AuthSession;
export type RegisterAccountApiArg = {
  registration: Registration;
};
export type SearchCitiesApiResponse = /** status 200 OK */ CityList;
export type SearchCitiesApiArg = {
  query: string;
};
export type GetServerConfigApiResponse = /** status 200 OK */ ServerConfig;
export type GetServerConfigApiArg = void;
export type ListManagedVenuesApiResponse = /** status 200 OK */ ManagedVenueList;
export type ListManagedVenuesApiArg = void;
export type GetDashboardApiResponse = /** status 200 OK */ Dashboard;
export type GetDashboardApiArg = {
  venueId: string;
  /** Any date of the week. */
  date?: string | null;
};
export type ListManagedSeriesApiResponse = /** status 200 OK */ SeriesList;
export type ListManagedSeriesApiArg = {
  venueId: string;
};
export type GetMeApiResponse = /** status 200 OK */ Me;
export type GetMeApiArg = void;
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 OK */ Me;
export type UpdateMeApiArg = {
  profileUpdate: ProfileUpdate;
};
export type ListBlockedPlayersApiResponse = /** status 200 OK */ RestrictedPlayerPage;
export type ListBlockedPlayersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetBlockStatusApiResponse = /** status 200 OK */ BlockStatus;
export type GetBlockStatusApiArg = {
  userId: string;
};
export type BlockPlayerApiResponse = unknown;
export type BlockPlayerApiArg = {
  userId: string;
};
export type UnblockPlayerApiResponse = unknown;
export type UnblockPlayerApiArg = {
  userId: string;
};
export type ChangeEmailApiResponse = /** status 200 OK */ Me;
export type ChangeEmailApiArg = {
  emailChange: EmailChange;
};
export type VerifyEmailApiResponse = /** status 200 OK */ Me;
export type VerifyEmailApiArg = {
  emailVerification: EmailVerification;
};
export type SendEmailVerificationCodeApiResponse = unknown;
export type SendEmailVerificationCodeApiArg = void;
export type ListFollowedVenuesApiResponse = /** status 200 OK */ VenuePage;
export type ListFollowedVenuesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListLedgerEntriesApiResponse = /** status 200 OK */ LedgerPage;
export type ListLedgerEntriesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListLiveChallengesApiResponse = /** status 200 OK */ ChallengeViewList;
export type ListLiveChallengesApiArg = void;
export type GetNotificationSettingsApiResponse = /** status 200 OK */ NotificationSettings;
export type GetNotificationSettingsApiArg = void;
export type UpdateNotificationSettingsApiResponse = /** status 200 OK */ NotificationSettings;
export type UpdateNotificationSettingsApiArg = {
  notificationSettings: NotificationSettings;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type GetPayoutOverviewApiResponse = /** status 200 OK */ PayoutOverview;
export type GetPayoutOverviewApiArg = void;
export type RequestPayoutAccountApiResponse = /** status 200 OK */ PayoutOverview;
export type RequestPayoutAccountApiArg = {
  payoutAccountRequest: PayoutAccountRequest;
};
export type SetProfilePhotoApiResponse = /** status 200 OK */ Me;
export type SetProfilePhotoApiArg = {
  profilePhotoUpdate: ProfilePhotoUpdate;
};
export type DeleteProfilePhotoApiResponse = /** status 200 OK */ Me;
export type DeleteProfilePhotoApiArg = void;
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushTokenRegistration: PushTokenRegistration;
};
export type ListMyGamesApiResponse = /** status 200 OK */ TimeslotPage;
export type ListMyGamesApiArg = {
  cursor?: string | null;
  limit?: number;
  scope?: MyGamesScope;
};
export type ListUnreadChatsApiResponse = /** status 200 OK */ UnreadChatList;
export type ListUnreadChatsApiArg = void;
export type DeleteMessageApiResponse = unknown;
export type DeleteMessageApiArg = {
  messageId: string;
};
export type ReportMessageApiResponse = unknown;
export type ReportMessageApiArg = {
  messageId: string;
  safetyReportCreation: SafetyReportCreation;
};
export type GetModerationCountsApiResponse = /** status 200 OK */ ModerationCounts;
export type GetModerationCountsApiArg = void;
export type ListFeedsApiResponse = /** status 200 OK */ FeedList;
export type ListFeedsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateFeedApiResponse = /** status 201 Created */ FeedDetail;
export type CreateFeedApiArg = {
  feedSettings: FeedSettings;
};
export type GetFeedApiResponse = /** status 200 OK */ FeedDetail;
export type GetFeedApiArg = {
  feedId: string;
};
export type UpdateFeedApiResponse = /** status 200 OK */ FeedDetail;
export type UpdateFeedApiArg = {
  feedId: string;
  feedSettings: FeedSettings;
};
export type DeleteFeedApiResponse = unknown;
export type DeleteFeedApiArg = {
  feedId: string;
};
export type PauseFeedApiResponse = /** status 200 OK */ FeedDetail;
export type PauseFeedApiArg = {
  feedId: string;
};
export type ResumeFeedApiResponse = /** status 200 OK */ FeedDetail;
export type ResumeFeedApiArg = {
  feedId: string;
};
export type RunFeedApiResponse = /** status 202 Accepted */ FeedDetail;
export type RunFeedApiArg = {
  feedId: string;
};
export type ListPayoutQueueApiResponse = /** status 200 OK */ PayoutQueuePage;
export type ListPayoutQueueApiArg = {
  cursor?: string | null;
  limit?: number;
  queue?: PayoutQueue;
};
export type ActivatePayoutAccountApiResponse = unknown;
export type ActivatePayoutAccountApiArg = {
  userId: string;
  payoutAccountActivation: PayoutAccountActivation;
};
export type RecordPayoutApiResponse = /** status 201 Created */ PayoutOverview;
export type RecordPayoutApiArg = {
  userId: string;
  payoutCreation: PayoutCreation;
};
export type RejectPayoutAccountApiResponse = unknown;
export type RejectPayoutAccountApiArg = {
  userId: string;
  payoutAccountRejection: PayoutAccountRejection;
};
export type ListFailingRefundsApiResponse = /** status 200 OK */ FailingRefundPage;
export type ListFailingRefundsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type RetryRefundApiResponse = /** status 200 OK */ RefundRetry;
export type RetryRefundApiArg = {
  refundId: string;
};
export type ListSafetyReportsApiResponse = /** status 200 OK */ SafetyReportPage;
export type ListSafetyReportsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ResolveSafetyReportApiResponse = unknown;
export type ResolveSafetyReportApiArg = {
  reportId: string;
  safetyDecision: SafetyDecision;
};
export type ListSuspendedPlayersApiResponse = /** status 200 OK */ RestrictedPlayerPage;
export type ListSuspendedPlayersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type LiftSuspensionApiResponse = unknown;
export type LiftSuspensionApiArg = {
  userId: string;
};
export type ListVenueClaimsApiResponse = /** status 200 OK */ OpenVenueClaimPage;
export type ListVenueClaimsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ApproveVenueClaimApiResponse = unknown;
export type ApproveVenueClaimApiArg = {
  claimId: string;
};
export type RejectVenueClaimApiResponse = unknown;
export type RejectVenueClaimApiArg = {
  claimId: string;
  claimRejection: ClaimRejection;
};
export type ListVenueReportsApiResponse = /** status 200 OK */ OpenVenueReportPage;
export type ListVenueReportsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ResolveVenueReportApiResponse = unknown;
export type ResolveVenueReportApiArg = {
  reportId: string;
};
export type ListPendingVenuesApiResponse = /** status 200 OK */ PendingVenuePage;
export type ListPendingVenuesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetVenueModerationApiResponse = /** status 200 OK */ VenueModeration;
export type GetVenueModerationApiArg = {
  venueId: string;
};
export type EditVenueApiResponse = /** status 200 OK */ VenueDetail;
export type EditVenueApiArg = {
  venueId: string;
  venueEdit: VenueEdit;
};
export type ApproveVenueApiResponse = /** status 200 OK */ VenueDetail;
export type ApproveVenueApiArg = {
  venueId: string;
};
export type AddVenueManagerApiResponse = unknown;
export type AddVenueManagerApiArg = {
  venueId: string;
  venueManagerAddition: VenueManagerAddition;
};
export type RemoveVenueManagerApiResponse = unknown;
export type RemoveVenueManagerApiArg = {
  venueId: string;
  userId: string;
};
export type MergeVenueApiResponse = /** status 200 OK */ VenueDetail;
export type MergeVenueApiArg = {
  venueId: string;
  venueMerge: VenueMerge;
};
export type ModerateVenuePhotoApiResponse = unknown;
export type ModerateVenuePhotoApiArg = {
  venueId: string;
  photoId: string;
};
export type RejectVenueApiResponse = /** status 200 OK */ VenueDetail;
export type RejectVenueApiArg = {
  venueId: string;
  venueRejection: VenueRejection;
};
export type UnverifyVenueApiResponse = /** status 200 OK */ VenueDetail;
export type UnverifyVenueApiArg = {
  venueId: string;
};
export type VerifyVenueApiResponse = /** status 200 OK */ VenueDetail;
export type VerifyVenueApiArg = {
  venueId: string;
  venueVerification: VenueVerification;
};
export type ListNotificationsApiResponse = /** status 200 OK */ InboxPage;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type MarkInboxReadApiResponse = unknown;
export type MarkInboxReadApiArg = {
  inboxReadMarker: InboxReadMarker;
};
export type GetUnreadNotificationCountApiResponse = /** status 200 OK */ UnreadNotificationCount;
export type GetUnreadNotificationCountApiArg = void;
export type ReceivePaymentWebhookApiResponse = unknown;
export type ReceivePaymentWebhookApiArg = void;
export type ListPaymentsApiResponse = /** status 200 OK */ PaymentPage;
export type ListPaymentsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetPaymentApiResponse = /** status 200 OK */ PaymentDetail;
export type GetPaymentApiArg = {
  paymentId: string;
};
export type UploadPhotoApiResponse = /** status 201 Created */ UploadedPhoto;
export type UploadPhotoApiArg = {
  photoUpload: PhotoUpload;
};
export type GetPlayerApiResponse = /** status 200 OK */ PlayerProfile;
export type GetPlayerApiArg = {
  userId: string;
};
export type ReportPlayerApiResponse = unknown;
export type ReportPlayerApiArg = {
  userId: string;
  safetyReportCreation: SafetyReportCreation;
};
export type CreateSeriesApiResponse = /** status 201 Created */ SeriesDetail;
export type CreateSeriesApiArg = {
  seriesCreation: SeriesCreation;
};
export type GetSeriesApiResponse = /** status 200 OK */ SeriesDetail;
export type GetSeriesApiArg = {
  seriesId: string;
};
export type UpdateSeriesApiResponse = /** status 200 OK */ SeriesDetail;
export type UpdateSeriesApiArg = {
  seriesId: string;
  seriesUpdate: SeriesUpdate;
};
export type CancelSeriesApiResponse = /** status 200 OK */ SeriesDetail;
export type CancelSeriesApiArg = {
  seriesId: string;
  seriesScope: SeriesScope;
};
export type SearchTimeslotsApiResponse = /** status 200 OK */ TimeslotPage;
export type SearchTimeslotsApiArg = {
  cursor?: string | null;
  limit?: number;
  lat?: number | null;
  lng?: number | null;
  radiusKm?: number;
  venueId?: string | null;
  startFrom?: string | null;
  startTo?: string | null;
  /** Replaces `startFrom`. */
  firstDate?: string | null;
  /** Replaces `startTo`. */
  lastDate?: string | null;
  kind?: TimeslotKind[];
  query?: string;
  hasSpots?: boolean;
  skill?: number | null;
};
export type CreateTimeslotApiResponse = /** status 201 Created */ TimeslotDetail;
export type CreateTimeslotApiArg = {
  timeslotCreation: TimeslotCreation;
};
export type GetTimeslotApiResponse = /** status 200 OK */ TimeslotDetail;
export type GetTimeslotApiArg = {
  timeslotId: string;
};
export type UpdateTimeslotApiResponse = /** status 200 OK */ TimeslotDetail;
export type UpdateTimeslotApiArg = {
  timeslotId: string;
  timeslotUpdate: TimeslotUpdate;
};
export type JoinTimeslotApiResponse = /** status 200 OK */ TimeslotDetail;
export type JoinTimeslotApiArg = {
  timeslotId: string;
  bookingRequest: BookingRequest;
};
export type LeaveTimeslotApiResponse = /** status 200 OK */ TimeslotDetail;
export type LeaveTimeslotApiArg = {
  timeslotId: string;
};
export type ListBookingsApiResponse = /** status 200 OK */ BookingList;
export type ListBookingsApiArg = {
  timeslotId: string;
};
export type RemoveAttendeeApiResponse = /** status 200 OK */ TimeslotDetail;
export type RemoveAttendeeApiArg = {
  timeslotId: string;
  userId: string;
};
export type CancelTimeslotApiResponse = /** status 200 OK */ TimeslotDetail;
export type CancelTimeslotApiArg = {
  timeslotId: string;
};
export type GetChallengeApiResponse = /** status 200 OK */ ChallengeView;
export type GetChallengeApiArg = {
  timeslotId: string;
};
export type StartCheckoutApiResponse = /** status 201 Created */ Checkout;
export type StartCheckoutApiArg = {
  timeslotId: string;
  bookingRequest: BookingRequest;
};
export type AddInterestApiResponse = /** status 200 OK */ TimeslotDetail;
export type AddInterestApiArg = {
  timeslotId: string;
};
export type RemoveInterestApiResponse = /** status 200 OK */ TimeslotDetail;
export type RemoveInterestApiArg = {
  timeslotId: string;
};
export type GetTimeslotManagementApiResponse = /** status 200 OK */ TimeslotManagement;
export type GetTimeslotManagementApiArg = {
  timeslotId: string;
};
export type ListMessagesApiResponse = /** status 200 OK */ ChatMessagePage;
export type ListMessagesApiArg = {
  timeslotId: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateMessageApiResponse = /** status 201 Created */ ChatMessage;
export type CreateMessageApiArg = {
  timeslotId: string;
  messageCreation: MessageCreation;
};
export type MarkChatReadApiResponse = unknown;
export type MarkChatReadApiArg = {
  timeslotId: string;
  chatReadReceipt: ChatReadReceipt;
};
export type SearchVenuesApiResponse = /** status 200 OK */ VenueSearchResults;
export type SearchVenuesApiArg = {
  query?: string;
  lat?: number | null;
  lng?: number | null;
};
export type CreateVenueApiResponse = /** status 201 Created */ VenueDetail;
export type CreateVenueApiArg = {
  venueCreation: VenueCreation;
};
export type GetVenueApiResponse = /** status 200 OK */ VenueDetail;
export type GetVenueApiArg = {
  venueId: string;
};
export type ClaimVenueApiResponse = unknown;
export type ClaimVenueApiArg = {
  venueId: string;
  venueClaimCreation: VenueClaimCreation;
};
export type FollowVenueApiResponse = unknown;
export type FollowVenueApiArg = {
  venueId: string;
};
export type UnfollowVenueApiResponse = unknown;
export type UnfollowVenueApiArg = {
  venueId: string;
};
export type AddVenuePhotosApiResponse = unknown;
export type AddVenuePhotosApiArg = {
  venueId: string;
  venuePhotoAddition: VenuePhotoAddition;
};
export type RemoveVenuePhotoApiResponse = unknown;
export type RemoveVenuePhotoApiArg = {
  venueId: string;
  photoId: string;
};
export type ReportVenueApiResponse = unknown;
export type ReportVenueApiArg = {
  venueId: string;
  venueReportCreation: VenueReportCreation;
};
export type GetVenueScheduleApiResponse = /** status 200 OK */ TimeslotRowList;
export type GetVenueScheduleApiArg = {
  venueId: string;
  date: string;
};
export type GetTimeslotOptionsApiResponse = /** status 200 OK */ TimeslotOptions;
export type GetTimeslotOptionsApiArg = {
  venueId: string;
};
export type ListNearbyVenuesApiResponse = /** status 200 OK */ NearbyVenues;
export type ListNearbyVenuesApiArg = {
  lat: number;
  lng: number;
  name?: string;
};
export type GetVenuePinsApiResponse = /** status 200 OK */ VenuePins;
export type GetVenuePinsApiArg = {
  west: number;
  south: number;
  east: number;
  north: number;
  surface?: Surface | null;
  verifiedOnly?: boolean;
  hasSlotsToday?: boolean;
};
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type SocketPayloadsApiResponse =
  | /** status 200 OK */ ChallengeReference
  | EventAcknowledgement
  | MatchEnd
  | MatchUpdate
  | MessageRemoval
  | StandingsUpdate;
export type SocketPayloadsApiArg = void;
export type Position = 'GK' | 'DEF' | 'MID' | 'FWD' | 'ANY';
export type Role = 'player' | 'venue_manager' | 'moderator';
export type AuthProvider = 'password' | 'google';
export type HomeCity = {
  id: number;
  name: string;
  lat: number;
  lng: number;
};
export type Language = 'en' | 'es' | 'pt';
export type Me = {
  id: string;
  displayName: string;
  photoUrl: string | null;
  position: Position;
  skill: number;
  email: string;
  role: Role;
  authProvider: AuthProvider;
  hasPassword: boolean;
  isEmailVerified: boolean;
  isProfileComplete: boolean;
  homeCity: HomeCity | null;
  /** Null follows the phone. */
  language: Language | null;
  deviceLocale: string;
  createdAt: string;
};
export type AuthSession = {
  token: string;
  user: Me;
};
export type FieldError = {
  code: string;
  message: string;
  params: {
    [key: string]: string | number | number | boolean | null;
  };
};
export type ErrorResponse = {
  code: string;
  message: string;
  params: {
    [key: string]: string | number | number | boolean | null;
  };
  fieldErrors: {
    [key: string]: FieldError;
  };
};
export type GoogleCredentials = {
  idToken: string;
  /** Links Google to the password account with the same email. */
  password?: string | null;
};
export type Credentials = {
  email: string;
  password: string;
};
export type PasswordReset = {
  email: string;
  code: string;
  password: string;
};
export type EmailRequest = {
  email: string;
};
export type Registration = {
  email: string;
  password: string;
};
export type CityResult = {
  id: number;
  name: string;
  regionName: string | null;
  countryName: string;
  lat: number;
  lng: number;
  timeZone: string;
};
export type CityList = {
  items: CityResult[];
  nextCursor: string | null;
};
export type ServerConfig = {
  isGoogleSignInEnabled: boolean;
  isMailEnabled: boolean;
  isPaymentsEnabled: boolean;
  isPhotosEnabled: boolean;
  isPushEnabled: boolean;
  contactEmail: string | null;
  termsUrl: string | null;
  privacyUrl: string | null;
};
export type ManagedVenue = {
  id: string;
  name: string;
};
export type ManagedVenueList = {
  items: ManagedVenue[];
  nextCursor: string | null;
};
export type DashboardDay = {
  date: string;
  goingCount: number;
  capacity: number;
};
export type DashboardTakings = {
  amountMinor: number;
  currency: string;
  currencyDecimals: number;
};
export type TimeslotKind = 'pickup' | 'tournament' | 'sub_needed';
export type TimeslotSource = 'native' | 'imported';
export type TimeslotStatus = 'open' | 'full' | 'cancelled' | 'finished';
export type DashboardTimeslot = {
  id: string;
  title: string | null;
  kind: TimeslotKind;
  source: TimeslotSource;
  status: TimeslotStatus;
  start: string;
  end: string;
  capacity: number | null;
  goingCount: number;
  spotsLeft: number | null;
  waitlistCount: number;
  interestedCount: number;
  priceMinor: number | null;
  currency: string;
  currencyDecimals: number;
  /** Settled and not owed back. */
  takingsMinor: number;
  isRepeating: boolean;
};
export type Dashboard = {
  today: string;
  days: DashboardDay[];
  goingCount: number;
  capacity: number;
  /** One entry per currency; at least one. */
  takings: DashboardTakings[];
  timeslots: DashboardTimeslot[];
};
export type SeriesSummary = {
  id: string;
  venueId: string;
  kind: TimeslotKind;
  title: string | null;
  weekdays: number[];
  localStartTime: string;
  durationMinutes: number;
  firstDate: string;
  lastDate: string | null;
  capacity: number;
  priceMinor: number;
  currency: string;
  currencyDecimals: number;
};
export type SeriesList = {
  items: SeriesSummary[];
  nextCursor: string | null;
};
export type ProfileUpdate = {
  displayName?: string | null;
  position?: Position | null;
  skill?: number | null;
  homeCityId?: number | null;
  language?: Language | null;
  deviceLocale?: string | null;
};
export type RestrictedPlayer = {
  id: string;
  displayName: string;
  photoUrl: string | null;
  position: Position;
  skill: number;
  restrictedAt: string;
};
export type RestrictedPlayerPage = {
  items: RestrictedPlayer[];
  nextCursor: string | null;
};
export type BlockStatus = {
  isBlocked: boolean;
};
export type EmailChange = {
  email: string;
  password: string;
};
export type EmailVerification = {
  code: string;
};
export type VenueStatus = 'pending' | 'approved' | 'verified' | 'rejected';
export type Surface = 'grass' | 'artificial' | 'indoor' | 'futsal' | 'sand';
export type VenueSummary = {
  id: string;
  name: string;
  lat: number;
  lng: number;
  status: VenueStatus;
  surface: Surface | null;
  cityName: string | null;
  thumbnailUrl: string | null;
};
export type VenuePage = {
  items: VenueSummary[];
  nextCursor: string | null;
};
export type LedgerEntryKind = 'pending_takings' | 'takings' | 'payout';
export type LedgerEntry = {
  currency: string;
  currencyDecimals: number;
  /** The id of the timeslot, or of the payout. */
  id: string;
  kind: LedgerEntryKind;
  amountMinor: number;
  /** The game's start, or when the payout was recorded. */
  occurredAt: string;
  /** The game's title or venue, or the reference. */
  description: string | null;
  owedFrom: string | null;
};
export type LedgerPage = {
  items: LedgerEntry[];
  nextCursor: string | null;
};
export type ChallengePhase = 'setup' | 'league' | 'playoffs' | 'done';
export type TeamColor = 'lime' | 'cyan' | 'orange' | 'violet' | 'pink' | 'white';
export type ChallengePlayer = {
  id: string;
  /** Null for a guest or a walk-in. */
  userId: string | null;
  /** The user who brought this guest. */
  hostId: string | null;
  /** Empty after an account deletion. */
  displayName: string;
  photoUrl: string | null;
  position: Position;
  skill: number;
};
export type ChallengeTeam = {
  id: string;
  color: TeamColor;
  players: ChallengePlayer[];
};
export type MatchRound = 'league' | 'semifinal' | 'final';
export type MatchStatus = 'live' | 'ended';
export type ChallengeMatch = {
  round: MatchRound;
  homeTeamId: string;
  awayTeamId: string;
  /** The id of the action that started the match. */
  id: string;
  status: MatchStatus;
  homeGoals: number;
  awayGoals: number;
  shootoutWinnerId: string | null;
  startedAt: string;
  endedAt: string | null;
  pausedAt: string | null;
  /** The length of the pauses that have ended. */
  pausedMs: number;
};
export type UndoType =
  'goal_added' | 'goal_removed' | 'match_started' | 'match_ended' | 'league_ended' | 'player_added';
export type UndoEntry = {
  actionId: string;
  type: UndoType;
  teamId: string | null;
};
export type ChallengeState = {
  phase: ChallengePhase;
  teamSize: number;
  matchMinutes: number;
  playoffs: boolean;
  teams: ChallengeTeam[];
  /** In playing order, and never empty. */
  matches: ChallengeMatch[];
  undoStack: UndoEntry[];
};
export type ChallengeSnapshot = {
  challengeId: string;
  /** The number of accepted events. */
  version: number;
  /** Null before kick-off. */
  state: ChallengeState | null;
  /** The last one used, by device id. */
  sequenceNumbers: {
    [key: string]: number;
  };
};
export type ChallengeView = {
  snapshot: ChallengeSnapshot;
  canWrite: boolean;
};
export type ChallengeViewList = {
  items: ChallengeView[];
};
export type NotificationCategory =
  | 'spots'
  | 'game_changes'
  | 'reminders'
  | 'chat'
  | 'followed_venues'
  | 'venue_decisions'
  | 'payments';
export type NotificationSettings = {
  mutedCategories: NotificationCategory[];
  isMailEnabled: boolean;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
export type PayoutAccountStatus = 'pending' | 'active' | 'rejected';
export type PayoutAccountSummary = {
  status: PayoutAccountStatus;
  holderName: string;
  rejectionReason: string | null;
  requestedAt: string;
};
export type Balance = {
  currency: string;
  currencyDecimals: number;
  /** Takings of games that can still be cancelled. */
  pendingMinor: number;
  owedMinor: number;
  paidMinor: number;
};
export type PayoutOverview = {
  account: PayoutAccountSummary | null;
  balances: Balance[];
};
export type PayoutAccountRequest = {
  holderName: string;
};
export type ProfilePhotoUpdate = {
  photoId: string;
};
export type PushTokenRegistration = {
  token: string;
};
export type TimeslotVenue = {
  id: string;
  name: string;
  lat: number;
  lng: number;
  timeZone: string;
  isVerified: boolean;
  surface: Surface | null;
};
export type PlayerAvatar = {
  userId: string;
  displayName: string;
  photoUrl: string | null;
};
export type AttendanceState = 'held' | 'going' | 'waitlisted' | 'left' | 'refunded';
export type ViewerSummary = {
  state: AttendanceState | null;
  isInterested: boolean;
  isOrganizer: boolean;
  /** 1 is the next in line. */
  waitlistPosition: number | null;
  holdExpiresAt: string | null;
  /** The hold was offered from the waitlist. */
  isOffer: boolean;
};
export type TimeslotCard = {
  id: string;
  title: string | null;
  kind: TimeslotKind;
  source: TimeslotSource;
  sourceName: string | null;
  status: TimeslotStatus;
  start: string;
  end: string;
  venueId: string;
  venue: TimeslotVenue;
  capacity: number | null;
  goingCount: number;
  heldCount: number;
  spotsLeft: number | null;
  waitlistCount: number;
  interestedCount: number;
  /** To reach a minimum that is still undecided. */
  playersNeeded: number | null;
  priceMinor: number | null;
  currency: string;
  currencyDecimals: number;
  skillMin: number | null;
  skillMax: number | null;
  isLinkOnly: boolean;
  /** Only in a search around a point. */
  distanceMeters: number | null;
  avatars: PlayerAvatar[];
  viewer: ViewerSummary;
};
export type TimeslotPage = {
  items: TimeslotCard[];
  nextCursor: string | null;
};
export type MyGamesScope = 'upcoming' | 'organizing' | 'past';
export type UnreadChat = {
  timeslotId: string;
  unreadCount: number;
};
export type UnreadChatList = {
  items: UnreadChat[];
};
export type SafetyReportReason =
  'harassment' | 'offensive_content' | 'dangerous_behavior' | 'spam' | 'other';
export type SafetyReportCreation = {
  reason: SafetyReportReason;
  note?: string | null;
};
export type ModerationCounts = {
  pendingVenueCount: number;
  openReportCount: number;
  openClaimCount: number;
  openSafetyReportCount: number;
  payoutRequestCount: number;
};
export type FeedVenue = {
  id: string;
  name: string;
  cityName: string | null;
};
export type FeedErrorCode =
  | 'unreachable'
  | 'timeout'
  | 'private_address'
  | 'bad_redirect'
  | 'not_found'
  | 'refused'
  | 'source_error'
  | 'too_large'
  | 'not_a_calendar'
  | 'internal';
export type EventSkipReason =
  | 'no_location'
  | 'venue_rejected'
  | 'all_day'
  | 'too_long'
  | 'unknown_time_zone'
  | 'too_frequent'
  | 'over_limit'
  | 'unreadable';
export type SkippedEvents = {
  reason: EventSkipReason;
  count: number;
  sampleTitles: string[];
};
export type FeedRun = {
  finishedAt: string;
  errorCode: FeedErrorCode | null;
  addedCount: number;
  updatedCount: number;
  cancelledCount: number;
  skipped: SkippedEvents[];
};
export type FeedDetail = {
  id: string;
  name: string;
  url: string;
  pageUrl: string;
  timeZone: string;
  defaultVenue: FeedVenue | null;
  isPaused: boolean;
  isRunning: boolean;
  lastRun: FeedRun | null;
};
export type FeedList = {
  items: FeedDetail[];
  nextCursor: string | null;
};
export type FeedSettings = {
  name: string;
  url: string;
  pageUrl: string;
  timeZone: string;
  defaultVenueId?: string | null;
};
export type PayoutQueueItem = {
  userId: string;
  displayName: string;
  photoUrl: string | null;
  email: string | null;
  holderName: string;
  processorReference: string | null;
  requestedAt: string;
  balances: Balance[];
};
export type PayoutQueuePage = {
  items: PayoutQueueItem[];
  nextCursor: string | null;
};
export type PayoutQueue = 'requested' | 'owed';
export type PayoutAccountActivation = {
  processorReference: string;
};
export type PayoutCreation = {
  amountMinor: number;
  currency: string;
  reference?: string;
};
export type PayoutAccountRejection = {
  reason: string;
};
export type FailingRefund = {
  currency: string;
  currencyDecimals: number;
  id: string;
  amountMinor: number;
  payerName: string;
  timeslotId: string;
  processorTxnId: string | null;
  failureCount: number;
  lastError: string | null;
  createdAt: string;
  nextAttemptAt: string;
};
export type FailingRefundPage = {
  items: FailingRefund[];
  nextCursor: string | null;
};
export type RefundRetry = {
  isConfirmed: boolean;
};
export type PlayerSummary = {
  id: string;
  displayName: string;
  photoUrl: string | null;
  position: Position;
  skill: number;
};
export type SafetyReportItem = {
  id: string;
  player: PlayerSummary;
  reporterName: string;
  reason: SafetyReportReason;
  note: string | null;
  /** Null when the report is about the player. */
  messageText: string | null;
  createdAt: string;
  /** Reports of this player that were not dismissed. */
  reportCount: number;
  canSuspend: boolean;
};
export type SafetyReportPage = {
  items: SafetyReportItem[];
  nextCursor: string | null;
};
export type SafetyResolution = 'dismiss' | 'remove_content' | 'suspend';
export type SafetyDecision = {
  resolution: SafetyResolution;
};
export type ContactablePlayer = {
  id: string;
  displayName: string;
  photoUrl: string | null;
  email: string | null;
};
export type OpenVenueClaim = {
  id: string;
  venue: VenueSummary;
  claimant: ContactablePlayer;
  isEmailVerified: boolean;
  message: string;
  createdAt: string;
};
export type OpenVenueClaimPage = {
  items: OpenVenueClaim[];
  nextCursor: string | null;
};
export type ClaimRejection = {
  reason: string;
};
export type ReportCategory =
  'closed' | 'wrong_location' | 'wrong_details' | 'duplicate' | 'inappropriate' | 'other';
export type OpenVenueReport = {
  id: string;
  venue: VenueSummary;
  category: ReportCategory;
  reason: string;
  reporterName: string;
  createdAt: string;
};
export type OpenVenueReportPage = {
  items: OpenVenueReport[];
  nextCursor: string | null;
};
export type UploadedPhoto = {
  id: string;
  url: string;
  thumbnailUrl: string;
};
export type NearbyVenue = {
  id: string;
  name: string;
  lat: number;
  lng: number;
  status: VenueStatus;
  surface: Surface | null;
  cityName: string | null;
  thumbnailUrl: string | null;
  distanceMeters: number;
  isDuplicate: boolean;
};
export type PendingVenue = {
  id: string;
  name: string;
  lat: number;
  lng: number;
  status: VenueStatus;
  surface: Surface | null;
  cityName: string | null;
  thumbnailUrl: string | null;
  lit: boolean | null;
  paid: boolean | null;
  createdAt: string;
  creatorName: string | null;
  photos: UploadedPhoto[];
  nearbyVenues: NearbyVenue[];
};
export type PendingVenuePage = {
  items: PendingVenue[];
  nextCursor: string | null;
};
export type VenueActionKind =
  | 'edited'
  | 'approved'
  | 'rejected'
  | 'merged'
  | 'verified'
  | 'unverified'
  | 'manager_added'
  | 'manager_removed'
  | 'claim_rejected'
  | 'report_resolved'
  | 'photo_removed';
export type VenueActionEntry = {
  id: number;
  kind: VenueActionKind;
  moderatorName: string;
  subjectName: string | null;
  note: string | null;
  createdAt: string;
};
export type VenueModeration = {
  managers: ContactablePlayer[];
  futureGameCount: number;
  /** The latest 50, newest first. */
  actions: VenueActionEntry[];
};
export type VenueViewer = {
  isManager: boolean;
  isFollowing: boolean;
  hasOpenClaim: boolean;
  canCreateTimeslot: boolean;
  canEditPhotos: boolean;
  canModerate: boolean;
};
export type VenueDetail = {
  id: string;
  name: string;
  lat: number;
  lng: number;
  status: VenueStatus;
  surface: Surface | null;
  cityName: string | null;
  thumbnailUrl: string | null;
  lit: boolean | null;
  paid: boolean | null;
  timeZone: string;
  currency: string;
  currencyDecimals: number;
  isImported: boolean;
  credit: string | null;
  rejectionReason: string | null;
  shareUrl: string;
  photos: UploadedPhoto[];
  viewer: VenueViewer;
};
export type VenueEdit = {
  name?: string | null;
  lat?: number | null;
  lng?: number | null;
  surface?: Surface | null;
  lit?: boolean | null;
  paid?: boolean | null;
  timeZone?: string | null;
  currency?: string | null;
};
export type VenueManagerAddition = {
  email: string;
};
export type VenueMerge = {
  /** The status that the moderator saw. Another one gives 409. */
  expectedStatus?: VenueStatus | null;
  targetVenueId: string;
  /** Also move the managers and the verification. */
  transferManagers?: boolean;
};
export type VenueRejection = {
  /** The status that the moderator saw. Another one gives 409. */
  expectedStatus?: VenueStatus | null;
  reason: string;
};
export type VenueVerification = {
  /** Added to the current managers. */
  managerIds?: string[];
};
export type NotificationKind =
  | 'waitlist_promoted'
  | 'spot_offered'
  | 'offer_expired'
  | 'removed_from_game'
  | 'game_cancelled'
  | 'game_below_minimum'
  | 'game_confirmed'
  | 'game_changed'
  | 'game_reminder'
  | 'chat_message'
  | 'payment_receipt'
  | 'refund_issued'
  | 'payout_account_activated'
  | 'payout_account_rejected'
  | 'payout_recorded'
  | 'venue_approved'
  | 'venue_rejected'
  | 'venue_merged'
  | 'venue_manager_added'
  | 'venue_manager_removed'
  | 'venue_claim_rejected'
  | 'venue_games_transferred'
  | 'followed_venue_game'
  | 'followed_venue_series'
  | 'content_removed';
export type NotificationDestination =
  'timeslot' | 'chat' | 'venue' | 'payments' | 'payout_account' | 'manager_dashboard' | 'inbox';
export type InboxItem = {
  id: string;
  kind: NotificationKind;
  destination: NotificationDestination;
  timeslotId: string | null;
  venueId: string | null;
  title: string;
  body: string;
  createdAt: string;
  isRead: boolean;
};
export type InboxPage = {
  items: InboxItem[];
  nextCursor: string | null;
};
export type InboxReadMarker = {
  /** The `createdAt` of the newest item that the user saw. */
  until: string;
};
export type UnreadNotificationCount = {
  count: number;
};
export type PaymentTimeslot = {
  id: string;
  title: string | null;
  kind: TimeslotKind;
  venueName: string;
  start: string;
};
export type PaymentStatus = 'pending' | 'settled' | 'failed' | 'refunded';
export type RefundReason = 'left' | 'removed' | 'cancelled' | 'late' | 'duplicate' | 'wrong_amount';
export type PaymentSummary = {
  id: string;
  timeslot: PaymentTimeslot;
  amountMinor: number;
  currency: string;
  currencyDecimals: number;
  spotCount: number;
  status: PaymentStatus;
  /** Set once a refund is owed. `status` stays `settled` until it is confirmed. */
  refundReason: RefundReason | null;
  createdAt: string;
  refundedAt: string | null;
};
export type PaymentPage = {
  items: PaymentSummary[];
  nextCursor: string | null;
};
export type CheckoutState =
  'awaiting_card' | 'processing' | 'declined' | 'hold_expired' | 'paid' | 'refunded';
export type PaymentDetail = {
  id: string;
  timeslot: PaymentTimeslot;
  amountMinor: number;
  currency: string;
  currencyDecimals: number;
  spotCount: number;
  status: PaymentStatus;
  /** Set once a refund is owed. `status` stays `settled` until it is confirmed. */
  refundReason: RefundReason | null;
  createdAt: string;
  refundedAt: string | null;
  /** `declined` keeps the hold: a new checkout gives a new form. `refunded` includes a refund that is not yet confirmed. */
  checkoutState: CheckoutState;
  /** While a card or the bank's answer is awaited. */
  formUrl: string | null;
  /** Null once the hold has ended. */
  holdExpiresAt: string | null;
  serverTime: string;
};
export type PhotoUpload = {
  file: Blob;
};
export type MatchOutcome = 'win' | 'draw' | 'loss';
export type PlayerProfile = {
  id: string;
  displayName: string;
  photoUrl: string | null;
  position: Position;
  skill: number;
  gameCount: number;
  bestTeamCount: number;
  /** Null until a game with check-in has counted. */
  turnUpRate: number | null;
  /** The number of games behind `turnUpRate`. */
  checkInGameCount: number;
  /** The last five matches, oldest first. */
  recentForm: MatchOutcome[];
  /** By the viewer. */
  isBlocked: boolean;
};
export type TimeslotRow = {
  id: string;
  title: string | null;
  kind: TimeslotKind;
  source: TimeslotSource;
  status: TimeslotStatus;
  start: string;
  end: string;
  capacity: number | null;
  goingCount: number;
  spotsLeft: number | null;
  waitlistCount: number;
  interestedCount: number;
  priceMinor: number | null;
  currency: string;
  currencyDecimals: number;
};
export type SeriesDetail = {
  id: string;
  venueId: string;
  kind: TimeslotKind;
  title: string | null;
  weekdays: number[];
  localStartTime: string;
  durationMinutes: number;
  firstDate: string;
  lastDate: string | null;
  capacity: number;
  priceMinor: number;
  currency: string;
  currencyDecimals: number;
  venueName: string;
  notes: string | null;
  skillMin: number;
  skillMax: number;
  isLinkOnly: boolean;
  allowsGuests: boolean;
  minPlayers: number | null;
  minPlayersLeadMinutes: number | null;
  isOrganizerPlaying: boolean;
  /** No timeslot is upcoming and none will be added. */
  isEnded: boolean;
  /** None is added while the organizer may not charge. */
  isPaused: boolean;
  /** The upcoming ones, cancelled ones included. */
  timeslots: TimeslotRow[];
};
export type SeriesCreation = {
  kind?: TimeslotKind;
  title?: string | null;
  notes?: string | null;
  capacity: number;
  priceMinor?: number;
  /** Defaults to the venue's. */
  currency?: string | null;
  skillMin?: number;
  skillMax?: number;
  isLinkOnly?: boolean;
  allowsGuests?: boolean;
  minPlayers?: number | null;
  venueId: string;
  isOrganizerPlaying?: boolean;
  minPlayersLeadMinutes?: number | null;
  /** ISO numbers: Monday is 1. */
  weekdays: number[];
  /** HH:mm at the venue. */
  localStartTime: string;
  durationMinutes: number;
  firstDate: string;
  lastDate?: string | null;
};
export type SeriesUpdate = {
  /** The first timeslot to affect. Defaults to the next one. */
  fromTimeslotId?: string | null;
  venueId?: string | null;
  kind?: TimeslotKind | null;
  title?: string | null;
  notes?: string | null;
  capacity?: number | null;
  priceMinor?: number | null;
  currency?: string | null;
  skillMin?: number | null;
  skillMax?: number | null;
  isLinkOnly?: boolean | null;
  allowsGuests?: boolean | null;
  minPlayers?: number | null;
  minPlayersLeadMinutes?: number | null;
  weekdays?: number[] | null;
  localStartTime?: string | null;
  durationMinutes?: number | null;
  lastDate?: string | null;
  isOrganizerPlaying?: boolean | null;
};
export type SeriesScope = {
  /** The first timeslot to affect. Defaults to the next one. */
  fromTimeslotId?: string | null;
};
export type TimeslotDetailVenue = {
  id: string;
  name: string;
  lat: number;
  lng: number;
  timeZone: string;
  isVerified: boolean;
  surface: Surface | null;
  paid: boolean | null;
  photoUrl: string | null;
};
export type CancellationReason =
  'organizer' | 'too_few_players' | 'venue_removed' | 'organizer_unavailable' | 'source';
export type Guest = {
  id: string;
  name: string;
  position: Position;
  skill: number;
};
export type Attendee = {
  userId: string;
  displayName: string;
  photoUrl: string | null;
  position: Position;
  skill: number;
  isOrganizer: boolean;
  guests: Guest[];
};
export type JoinAction = 'join' | 'pay' | 'waitlist';
export type JoinRefusal =
  | 'timeslot_imported'
  | 'timeslot_cancelled'
  | 'timeslot_started'
  | 'join_not_allowed'
  | 'payments_unavailable';
export type TimeslotViewer = {
  state: AttendanceState | null;
  isInterested: boolean;
  isOrganizer: boolean;
  /** 1 is the next in line. */
  waitlistPosition: number | null;
  holdExpiresAt: string | null;
  /** The hold was offered from the waitlist. */
  isOffer: boolean;
  guests: Guest[];
  /** `pay` goes to checkout, during a hold too. The others put the attendance. */
  joinAction: JoinAction | null;
  joinRefusal: JoinRefusal | null;
  /** 0 when the viewer cannot add or change guests. */
  maxGuestCount: number;
  canLeave: boolean;
  /** The organizer or a co-manager, who may copy the game and see its bookings. */
  canManage: boolean;
  canEdit: boolean;
  /** Also allows removing an attendee. */
  canCancel: boolean;
  /** What the current hold costs. */
  amountDueMinor: number | null;
  /** The current hold's unfinished payment. */
  pendingPaymentId: string | null;
  /** What the viewer paid for their current spots. */
  paidMinor: number;
  /** What leaving now refunds. */
  refundMinor: number;
};
export type TimeslotDetail = {
  id: string;
  title: string | null;
  kind: TimeslotKind;
  source: TimeslotSource;
  sourceName: string | null;
  status: TimeslotStatus;
  start: string;
  end: string;
  venueId: string;
  venue: TimeslotDetailVenue;
  capacity: number | null;
  goingCount: number;
  heldCount: number;
  spotsLeft: number | null;
  waitlistCount: number;
  interestedCount: number;
  /** To reach a minimum that is still undecided. */
  playersNeeded: number | null;
  priceMinor: number | null;
  currency: string;
  currencyDecimals: number;
  skillMin: number | null;
  skillMax: number | null;
  isLinkOnly: boolean;
  notes: string | null;
  externalUrl: string | null;
  organizerId: string | null;
  organizer: PlayerAvatar | null;
  isVenueGame: boolean;
  allowsGuests: boolean;
  minPlayers: number | null;
  minPlayersDeadline: string | null;
  /** The minimum was reached at its deadline. */
  isConfirmed: boolean;
  cancellationReason: CancellationReason | null;
  /** The viewer is refunded for leaving before this time. Null on a free game. */
  refundDeadline: string | null;
  attendees: Attendee[];
  /** The front of the waitlist, in order. */
  waitlist: Attendee[];
  viewer: TimeslotViewer;
  shareUrl: string;
  serverTime: string;
};
export type TimeslotCreation = {
  start?: string | null;
  end?: string | null;
  localStart?: string | null;
  localEnd?: string | null;
  kind?: TimeslotKind;
  title?: string | null;
  notes?: string | null;
  capacity: number;
  priceMinor?: number;
  /** Defaults to the venue's. */
  currency?: string | null;
  skillMin?: number;
  skillMax?: number;
  isLinkOnly?: boolean;
  allowsGuests?: boolean;
  minPlayers?: number | null;
  venueId: string;
  isOrganizerPlaying?: boolean;
  minPlayersLeadMinutes?: number | null;
};
export type TimeslotUpdate = {
  start?: string | null;
  end?: string | null;
  localStart?: string | null;
  localEnd?: string | null;
  venueId?: string | null;
  kind?: TimeslotKind | null;
  title?: string | null;
  notes?: string | null;
  capacity?: number | null;
  priceMinor?: number | null;
  currency?: string | null;
  skillMin?: number | null;
  skillMax?: number | null;
  isLinkOnly?: boolean | null;
  allowsGuests?: boolean | null;
  minPlayers?: number | null;
  minPlayersLeadMinutes?: number | null;
};
export type GuestInput = {
  name: string;
  position?: Position;
  skill?: number;
};
export type BookingRequest = {
  /** Omit it to keep the guests of a current booking. */
  guests?: GuestInput[] | null;
};
export type Booking = {
  userId: string;
  displayName: string;
  photoUrl: string | null;
  position: Position;
  skill: number;
  state: AttendanceState;
  guestCount: number;
  isOrganizer: boolean;
  /** Settled and not owed back. */
  paidMinor: number;
  canRemove: boolean;
};
export type BookingList = {
  /** Going, held, waitlisted, then players who left without a refund. */
  items: Booking[];
  nextCursor: string | null;
  currency: string;
  currencyDecimals: number;
};
export type Checkout = {
  paymentId: string;
  formUrl: string;
  holdExpiresAt: string;
  amountMinor: number;
  currency: string;
  currencyDecimals: number;
  spotCount: number;
  serverTime: string;
};
export type TimeslotManagement = {
  series: SeriesSummary | null;
  /** Free or paid, and the currency, cannot change. */
  isPricingLocked: boolean;
  /** What cancelling refunds. */
  takingsMinor: number;
};
export type ChatMessage = {
  id: string;
  timeslotId: string;
  senderId: string;
  senderName: string;
  senderPhotoUrl: string | null;
  isFromOrganizer: boolean;
  text: string;
  createdAt: string;
};
export type ChatMessagePage = {
  /** Newest first. */
  items: ChatMessage[];
  nextCursor: string | null;
};
export type MessageCreation = {
  text: string;
};
export type ChatReadReceipt = {
  /** The `createdAt` of the newest message shown. */
  readUntil: string;
};
export type VenueSearchResult = {
  id: string;
  name: string;
  lat: number;
  lng: number;
  status: VenueStatus;
  surface: Surface | null;
  cityName: string | null;
  thumbnailUrl: string | null;
  distanceMeters: number | null;
};
export type VenueSearchResults = {
  items: VenueSearchResult[];
  nextCursor: string | null;
};
export type VenueCreation = {
  name: string;
  lat: number;
  lng: number;
  surface: Surface;
  lit: boolean;
  paid: boolean;
  photoIds?: string[];
};
export type VenueClaimCreation = {
  message: string;
};
export type VenuePhotoAddition = {
  photoIds: string[];
};
export type VenueReportCreation = {
  category?: ReportCategory;
  reason?: string;
};
export type TimeslotRowList = {
  items: TimeslotRow[];
  nextCursor: string | null;
};
export type PriceRefusal =
  | 'subs_always_free'
  | 'priced_games_unavailable'
  | 'price_needs_manager'
  | 'price_needs_payout_account';
export type PriceRefusals = {
  pickup: PriceRefusal | null;
  tournament: PriceRefusal | null;
  sub_needed: PriceRefusal | null;
};
export type TimeslotOptions = {
  venue: VenueSummary;
  isVenuePaid: boolean;
  isManager: boolean;
  timeZone: string;
  localNow: string;
  currency: string;
  currencyDecimals: number;
  priceRefusals: PriceRefusals;
};
export type NearbyVenues = {
  items: NearbyVenue[];
  nextCursor: string | null;
};
export type VenuePin = {
  id: string;
  name: string;
  lat: number;
  lng: number;
  status: VenueStatus;
  surface: Surface | null;
  lit: boolean | null;
  thumbnailUrl: string | null;
  /** With the venue's UTC offset. */
  nextGameStart: string | null;
  /** Null also for an imported game. */
  nextGameSpotsLeft: number | null;
};
export type VenueCluster = {
  lat: number;
  lng: number;
  count: number;
};
export type VenuePins = {
  pins: VenuePin[];
  clusters: VenueCluster[];
};
export type Health = {
  status: 'ok';
};
export type ChallengeReference = {
  /** The id of the challenge's timeslot. */
  challengeId: string;
};
export type EventAcknowledgement = {
  rejectionCode: string | null;
  snapshot: ChallengeSnapshot;
};
export type MatchEnd = {
  challengeId: string;
  version: number;
  match: ChallengeMatch;
};
export type UndoAction = {
  id: string;
  /** By the phone's clock. */
  occurredAt: string;
  /** The latest match, live or ended, that the phone showed. */
  matchId: string;
  type: 'action:undo';
  /** The action on top of the undo stack. */
  actionId: string;
};
export type DiscardAction = {
  id: string;
  /** By the phone's clock. */
  occurredAt: string;
  /** The latest match, live or ended, that the phone showed. */
  matchId: string;
  type: 'challenge:discard';
};
export type KickOffAction = {
  id: string;
  /** By the phone's clock. */
  occurredAt: string;
  type: 'challenge:start';
  teamSize: number;
  matchMinutes: number;
  playoffs: boolean;
  teams: ChallengeTeam[];
};
export type ClockAction = {
  id: string;
  /** By the phone's clock. */
  occurredAt: string;
  /** The latest match, live or ended, that the phone showed. */
  matchId: string;
  type: 'clock:set';
  isPaused: boolean;
};
export type EndLeagueAction = {
  id: string;
  /** By the phone's clock. */
  occurredAt: string;
  /** The latest match, live or ended, that the phone showed. */
  matchId: string;
  type: 'league:end';
};
export type EndMatchAction = {
  id: string;
  /** By the phone's clock. */
  occurredAt: string;
  /** The latest match, live or ended, that the phone showed. */
  matchId: string;
  type: 'match:end';
  shootoutWinnerId: string | null;
};
export type StartMatchAction = {
  id: string;
  /** By the phone's clock. */
  occurredAt: string;
  /** The latest match, live or ended, that the phone showed. */
  matchId: string;
  type: 'match:start';
};
export type AddPlayerAction = {
  id: string;
  /** By the phone's clock. */
  occurredAt: string;
  /** The latest match, live or ended, that the phone showed. */
  matchId: string;
  type: 'player:add';
  player: ChallengePlayer;
};
export type ScoreTapAction = {
  id: string;
  /** By the phone's clock. */
  occurredAt: string;
  /** The latest match, live or ended, that the phone showed. */
  matchId: string;
  type: 'score:tap';
  teamId: string;
  delta: 1 | -1;
};
export type ChallengeEvent = {
  /** The id of the challenge's timeslot. */
  challengeId: string;
  deviceId: string;
  /** Counts from 1 on each device. */
  sequenceNumber: number;
  action:
    | ({
        type: 'action:undo';
      } & UndoAction)
    | ({
        type: 'challenge:discard';
      } & DiscardAction)
    | ({
        type: 'challenge:start';
      } & KickOffAction)
    | ({
        type: 'clock:set';
      } & ClockAction)
    | ({
        type: 'league:end';
      } & EndLeagueAction)
    | ({
        type: 'match:end';
      } & EndMatchAction)
    | ({
        type: 'match:start';
      } & StartMatchAction)
    | ({
        type: 'player:add';
      } & AddPlayerAction)
    | ({
        type: 'score:tap';
      } & ScoreTapAction);
};
export type MatchUpdate = {
  version: number;
  event: ChallengeEvent;
  match: ChallengeMatch | null;
};
export type MessageRemoval = {
  id: string;
  timeslotId: string;
};
export type TeamStanding = {
  teamId: string;
  played: number;
  wins: number;
  draws: number;
  losses: number;
  goalsFor: number;
  goalsAgainst: number;
  points: number;
};
export type StandingsUpdate = {
  snapshot: ChallengeSnapshot;
  standings: TeamStanding[];
};
export const {
  useSignInWithGoogleMutation,
  useSignInMutation,
  useSignOutMutation,
  useResetPasswordMutation,
  useSendPasswordResetCodeMutation,
  useRegisterAccountMutation,
  useSearchCitiesQuery,
  useLazySearchCitiesQuery,
  useGetServerConfigQuery,
  useLazyGetServerConfigQuery,
  useListManagedVenuesQuery,
  useLazyListManagedVenuesQuery,
  useGetDashboardQuery,
  useLazyGetDashboardQuery,
  useListManagedSeriesQuery,
  useLazyListManagedSeriesQuery,
  useGetMeQuery,
  useLazyGetMeQuery,
  useDeleteMeMutation,
  useUpdateMeMutation,
  useListBlockedPlayersQuery,
  useLazyListBlockedPlayersQuery,
  useGetBlockStatusQuery,
  useLazyGetBlockStatusQuery,
  useBlockPlayerMutation,
  useUnblockPlayerMutation,
  useChangeEmailMutation,
  useVerifyEmailMutation,
  useSendEmailVerificationCodeMutation,
  useListFollowedVenuesQuery,
  useLazyListFollowedVenuesQuery,
  useListLedgerEntriesQuery,
  useLazyListLedgerEntriesQuery,
  useListLiveChallengesQuery,
  useLazyListLiveChallengesQuery,
  useGetNotificationSettingsQuery,
  useLazyGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
  useChangePasswordMutation,
  useGetPayoutOverviewQuery,
  useLazyGetPayoutOverviewQuery,
  useRequestPayoutAccountMutation,
  useSetProfilePhotoMutation,
  useDeleteProfilePhotoMutation,
  useRegisterPushTokenMutation,
  useListMyGamesQuery,
  useLazyListMyGamesQuery,
  useListUnreadChatsQuery,
  useLazyListUnreadChatsQuery,
  useDeleteMessageMutation,
  useReportMessageMutation,
  useGetModerationCountsQuery,
  useLazyGetModerationCountsQuery,
  useListFeedsQuery,
  useLazyListFeedsQuery,
  useCreateFeedMutation,
  useGetFeedQuery,
  useLazyGetFeedQuery,
  useUpdateFeedMutation,
  useDeleteFeedMutation,
  usePauseFeedMutation,
  useResumeFeedMutation,
  useRunFeedMutation,
  useListPayoutQueueQuery,
  useLazyListPayoutQueueQuery,
  useActivatePayoutAccountMutation,
  useRecordPayoutMutation,
  useRejectPayoutAccountMutation,
  useListFailingRefundsQuery,
  useLazyListFailingRefundsQuery,
  useRetryRefundMutation,
  useListSafetyReportsQuery,
  useLazyListSafetyReportsQuery,
  useResolveSafetyReportMutation,
  useListSuspendedPlayersQuery,
  useLazyListSuspendedPlayersQuery,
  useLiftSuspensionMutation,
  useListVenueClaimsQuery,
  useLazyListVenueClaimsQuery,
  useApproveVenueClaimMutation,
  useRejectVenueClaimMutation,
  useListVenueReportsQuery,
  useLazyListVenueReportsQuery,
  useResolveVenueReportMutation,
  useListPendingVenuesQuery,
  useLazyListPendingVenuesQuery,
  useGetVenueModerationQuery,
  useLazyGetVenueModerationQuery,
  useEditVenueMutation,
  useApproveVenueMutation,
  useAddVenueManagerMutation,
  useRemoveVenueManagerMutation,
  useMergeVenueMutation,
  useModerateVenuePhotoMutation,
  useRejectVenueMutation,
  useUnverifyVenueMutation,
  useVerifyVenueMutation,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useMarkNotificationReadMutation,
  useMarkInboxReadMutation,
  useGetUnreadNotificationCountQuery,
  useLazyGetUnreadNotificationCountQuery,
  useReceivePaymentWebhookMutation,
  useListPaymentsQuery,
  useLazyListPaymentsQuery,
  useGetPaymentQuery,
  useLazyGetPaymentQuery,
  useUploadPhotoMutation,
  useGetPlayerQuery,
  useLazyGetPlayerQuery,
  useReportPlayerMutation,
  useCreateSeriesMutation,
  useGetSeriesQuery,
  useLazyGetSeriesQuery,
  useUpdateSeriesMutation,
  useCancelSeriesMutation,
  useSearchTimeslotsQuery,
  useLazySearchTimeslotsQuery,
  useCreateTimeslotMutation,
  useGetTimeslotQuery,
  useLazyGetTimeslotQuery,
  useUpdateTimeslotMutation,
  useJoinTimeslotMutation,
  useLeaveTimeslotMutation,
  useListBookingsQuery,
  useLazyListBookingsQuery,
  useRemoveAttendeeMutation,
  useCancelTimeslotMutation,
  useGetChallengeQuery,
  useLazyGetChallengeQuery,
  useStartCheckoutMutation,
  useAddInterestMutation,
  useRemoveInterestMutation,
  useGetTimeslotManagementQuery,
  useLazyGetTimeslotManagementQuery,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useCreateMessageMutation,
  useMarkChatReadMutation,
  useSearchVenuesQuery,
  useLazySearchVenuesQuery,
  useCreateVenueMutation,
  useGetVenueQuery,
  useLazyGetVenueQuery,
  useClaimVenueMutation,
  useFollowVenueMutation,
  useUnfollowVenueMutation,
  useAddVenuePhotosMutation,
  useRemoveVenuePhotoMutation,
  useReportVenueMutation,
  useGetVenueScheduleQuery,
  useLazyGetVenueScheduleQuery,
  useGetTimeslotOptionsQuery,
  useLazyGetTimeslotOptionsQuery,
  useListNearbyVenuesQuery,
  useLazyListNearbyVenuesQuery,
  useGetVenuePinsQuery,
  useLazyGetVenuePinsQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useSocketPayloadsQuery,
  useLazySocketPayloadsQuery,
} = injectedRtkApi;
