// Generated from server/openapi.json by `npm run generate`. Do not edit.

export interface paths {
    "/me/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the devices on which the user is signed in */
        get: operations["listSessions"];
        put?: never;
        post?: never;
        /** Sign out every other device */
        delete: operations["revokeOtherSessions"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/sessions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign out one device */
        delete: operations["revokeSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/email/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Email a code to a new address */
        post: operations["requestEmailChange"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Change the address with the code that was sent to it */
        post: operations["changeEmail"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download everything that the user stored */
        get: operations["exportAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the signed-in user */
        get: operations["getMe"];
        put?: never;
        post?: never;
        /** Delete the account */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        /** Change properties of the signed-in user’s profile */
        patch: operations["updateMe"];
        trace?: never;
    };
    "/attachments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the name, type and size of a file */
        get: operations["getAttachment"];
        /**
         * Upload a file, under a new UUID, for a task or proposal to carry
         * @description List the id in a task’s `files` or a proposal’s `fileIds`. Several of them can share it, and it counts once towards the quota. It is erased when the last one drops it, or after 7 days if none lists it. An upload that exceeds the quota first evicts such unused files that are over an hour old.
         */
        put: operations["putAttachment"];
        post?: never;
        /**
         * Delete a file that the viewer sent in a conversation or has not used yet
         * @description A message that carried the file keeps its caption and gets `isAttachmentDeleted`.
         */
        delete: operations["deleteAttachment"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attachments/{id}/content": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a file */
        get: operations["downloadAttachment"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Email a sign-in code
         * @description Earlier codes stay valid, up to 20 for an address, and a code that is used stops counting towards the rate limits. An IPv6 /64 counts as one IP address. The address may have a name or `mailto:`, and is stored in lowercase ASCII. One with a misplaced dot is refused once and passes when repeated.
         */
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a sign-in code for a session */
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End the current session */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/block": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Block a user, ending the pair’s follows, connection and pending proposals */
        put: operations["blockUser"];
        post?: never;
        /** Remove the viewer’s block of a user */
        delete: operations["unblockUser"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the users whom the viewer has blocked */
        get: operations["listBlockedUsers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{id}/amendments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the amendments of one of your collaborations */
        get: operations["listAmendments"];
        put?: never;
        /** Propose a change to the agreement of an active collaboration */
        post: operations["proposeAmendment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/amendments/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Agree to the other member’s amendment, which then takes effect */
        post: operations["acceptAmendment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/amendments/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline the other member’s amendment */
        post: operations["declineAmendment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/amendments/{id}/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Withdraw your pending amendment */
        post: operations["withdrawAmendment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{id}/milestones": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a milestone to an active collaboration */
        post: operations["createMilestone"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/milestones/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a milestone */
        delete: operations["deleteMilestone"];
        options?: never;
        head?: never;
        /** Tick, untick, rename or reschedule a milestone */
        patch: operations["updateMilestone"];
        trace?: never;
    };
    "/collaborations/{id}/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Review the other member of a completed collaboration */
        post: operations["submitReview"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Edit your review before it is released */
        patch: operations["updateReview"];
        trace?: never;
    };
    "/reviews/{id}/reply": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reply once to a review about you, within 28 days of its release */
        post: operations["replyToReview"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the released reviews about a researcher */
        get: operations["listUserReviews"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List your collaborations: those that need you, the active, then the finished */
        get: operations["listCollaborations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get one of your collaborations */
        get: operations["getCollaboration"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{id}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm that the work is complete */
        post: operations["confirmCompletion"];
        /** Withdraw your confirmation before the other member confirms */
        delete: operations["withdrawConfirmation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel a collaboration and reopen its task */
        post: operations["cancelCollaboration"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/collaborations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a researcher's completed and delivered collaborations */
        get: operations["listUserCollaborations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{id}/attachments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the files of a conversation, newest first */
        get: operations["listAttachments"];
        put?: never;
        /** Upload a file for a later message.send frame to carry */
        post: operations["uploadAttachment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the viewer’s conversations, most recently active first
         * @description A participant who is hidden, suspended or blocked has no details but `id` and `displayName`.
         */
        get: operations["listConversations"];
        put?: never;
        /** Get or create the conversation with a person, or about a proposal */
        post: operations["openConversation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the viewer’s unread messages in all conversations */
        get: operations["countUnreadMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a conversation */
        get: operations["getConversation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the messages of a conversation, newest first */
        get: operations["listMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List other users’ open tasks, ranked by the viewer’s expertise */
        get: operations["getFeed"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the process is running */
        get: operations["getLiveness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/readyz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the database is reachable */
        get: operations["getReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/idempotency-key": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Tell whether a create with one of your Idempotency-Keys went through */
        get: operations["getIdempotencyKeyStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/audience": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the researchers who have any of the given tags */
        get: operations["getAudience"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{id}/suggested-researchers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the researchers who share tags with an open task of the viewer */
        get: operations["listSuggestedResearchers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{id}/suggested-offerings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the available offerings that match an open task of the viewer
         * @description An offering matches if it shares a method or an instrument with the task, or a field if either names neither.
         */
        get: operations["listSuggestedOfferings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{id}/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Invite a researcher to an open task of the viewer
         * @description A person can be invited once to a task.
         */
        post: operations["inviteResearcher"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/invitable-tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the open tasks of the viewer with the invitation state of a researcher */
        get: operations["listInvitableTasks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{id}/escalate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Ask staff about work that you delivered and the owner has not confirmed
         * @description A confirmation can be escalated once. Both statements are erased with the report’s snapshot.
         */
        post: operations["escalateCollaboration"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/collaborations/{id}/statement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Give staff your side, as the owner of an escalated collaboration */
        post: operations["giveStatement"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/overview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get sign-ups, the progress of the last 30 days’ tasks, and the tasks still waiting
         * @description Invited-only tasks are included and hidden ones are not. The median leaves out tasks without a proposal.
         */
        get: operations["getModerationOverview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/tasks/{id}/researchers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the suggested researchers of an open task */
        get: operations["listAlertCandidates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/tasks/{id}/alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Alert suggested researchers about an open task, each at most once
         * @description They get the usual match alert, under its limits and their settings. It does not mention staff.
         */
        post: operations["sendStaffAlerts"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/tags": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the tags that users added */
        get: operations["listCustomTags"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/tags/{id}/merge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Replace a custom tag everywhere with the tag named `label`, and make it an alias
         * @description The alias survives upgrades unless the vocabulary claims it.
         */
        post: operations["mergeCustomTag"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/tags/{id}/rename": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Correct the spelling of a custom tag
         * @description The old spelling becomes an alias.
         */
        post: operations["renameCustomTag"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/tags/{id}/remove": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Remove a custom tag from every profile, task and offering
         * @description A user can add it again.
         */
        post: operations["removeCustomTag"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/profile-review": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Ask staff for another look at your hidden profile */
        put: operations["requestProfileReview"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Report a task, user, message, proposal, review, reply, question, answer, offering or amendment
         * @description To report a reply, use the target type `review_reply` with the id of its review.
         */
        post: operations["createReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List reports, grouped by target */
        get: operations["listModerationCases"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/cases/{targetType}/{targetId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the reports, snapshots and history of a target */
        get: operations["getModerationCase"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/reports/{id}/resolve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Dismiss, hide, remove a photo, suspend or close as delivered, resolving every open report of the same target */
        post: operations["resolveReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/actions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Hide something that you can see, remove a photo or suspend an author, without a report */
        post: operations["actDirectly"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/reports/{id}/reverse": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Restore the target of a report or reinstate its author */
        post: operations["reverseResolution"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/reports/{id}/attachment": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a file of a reported message, task or proposal, or a reported profile’s photo */
        get: operations["downloadReportedAttachment"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/audit-log": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List moderators’ actions, newest first
         * @description An entry about a tag has `tagLabel` instead of a target.
         */
        get: operations["listAuditLog"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/follow": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Follow a user */
        put: operations["followUser"];
        post?: never;
        /** Stop following a user */
        delete: operations["unfollowUser"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/followers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the viewer’s followers */
        get: operations["listFollowers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/following": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the users whom the viewer follows */
        get: operations["listFollowing"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/connections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the viewer’s connections, incoming requests or outgoing requests */
        get: operations["listConnections"];
        put?: never;
        /**
         * Request a connection
         * @description Two people who ask each other are connected at once. A declined request still looks pending to its requester.
         */
        post: operations["requestConnection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/connections/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the viewer’s connections and incoming requests */
        get: operations["getNetworkCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/connections/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept an incoming request */
        post: operations["acceptConnection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/connections/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline an incoming request without telling its requester */
        post: operations["declineConnection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/connections/{id}/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Withdraw an outgoing request */
        post: operations["withdrawConnection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/connections/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove an accepted connection */
        delete: operations["removeConnection"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List your notifications, newest first */
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count your unread notifications */
        get: operations["countUnreadNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark all your notifications as read, or those about one resource */
        post: operations["markNotificationsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/{id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark a notification as read */
        post: operations["markNotificationRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notification-preferences": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get your alert and email preferences */
        get: operations["getNotificationPreferences"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change some of your alert and email preferences */
        patch: operations["updateNotificationPreferences"];
        trace?: never;
    };
    "/users/{id}/offerings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List what a user offers */
        get: operations["listUserOfferings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offerings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an offering */
        get: operations["getOffering"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/offerings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add an offering. A user can have 5 */
        post: operations["createOffering"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/offerings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete an offering */
        delete: operations["deleteOffering"];
        options?: never;
        head?: never;
        /** Change an offering */
        patch: operations["updateOffering"];
        trace?: never;
    };
    "/me/photo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Add or replace your photo, from a JPEG, PNG, WebP or GIF file
         * @description Up to 10 MB and 50 megapixels, 20 times an hour. Only a small square copy without metadata is kept.
         */
        put: operations["setProfilePhoto"];
        post?: never;
        /** Remove your photo */
        delete: operations["deleteProfilePhoto"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/photos/{photoId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the photo that a user’s `photoId` names */
        get: operations["downloadProfilePhoto"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a profile and the viewer’s relationship to it */
        get: operations["getProfile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{id}/proposals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the proposals on one of the viewer’s tasks */
        get: operations["listTaskProposals"];
        put?: never;
        /** Send a proposal for an open task */
        post: operations["sendProposal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/proposals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the proposals that the viewer has sent */
        get: operations["listOwnProposals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/proposals/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Read a proposal, as its proposer or the task’s owner
         * @description An accepted proposal stays `accepted`. `collaborationStatus` and `isDelivered` say what became of the work.
         */
        get: operations["getProposal"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Edit a pending proposal */
        patch: operations["editProposal"];
        trace?: never;
    };
    "/proposals/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Accept a proposal, decline the others and start the collaboration
         * @description `version` must be the proposal’s current one, or the answer is 409 `stale_version`. If an invited-only task is published again, its pending proposers become invitees of the copy.
         */
        post: operations["acceptProposal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/proposals/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline a pending proposal */
        post: operations["declineProposal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/proposals/{id}/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Withdraw a pending proposal */
        post: operations["withdrawProposal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/publications/parse": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Read a BibTeX, RIS or PubMed file without storing anything
         * @description A user can have one file parsed at a time.
         */
        post: operations["parsePublications"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/publications/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Add many publications; a duplicate only fills in missing fields
         * @description A user can send 120 batches an hour.
         */
        post: operations["importPublications"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/publications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a user’s publications */
        get: operations["listPublications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/publications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a publication */
        post: operations["createPublication"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/publications/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get one of the viewer’s publications */
        get: operations["getPublication"];
        put?: never;
        post?: never;
        /** Delete a publication */
        delete: operations["deletePublication"];
        options?: never;
        head?: never;
        /** Change a publication */
        patch: operations["updatePublication"];
        trace?: never;
    };
    "/me/tag-suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Suggest tags from the viewer’s publications
         * @description It reads the titles, keywords and venues of about 300 latest publications, and orders the tags by how many show each.
         */
        get: operations["suggestProfileTags"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{id}/questions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the questions on a task
         * @description A hidden answer is null although `answeredAt` is set.
         */
        get: operations["listQuestions"];
        put?: never;
        /** Ask a question on an open task */
        post: operations["askQuestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/questions/{id}/answer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Answer a question, which shows it to everyone */
        post: operations["answerQuestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/questions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete an unanswered question */
        delete: operations["deleteQuestion"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search open tasks, researchers or available offerings
         * @description Tasks match on title, tags, objective and deliverables; researchers on name, affiliation, tags, skills, capabilities and publication titles; offerings on title, tags and description. The first 400 characters count, and 24 words other than small ones. Up to 4 words without a match are corrected by one edit, or by two from 7 letters.
         */
        get: operations["search"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{id}/similar": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Tap or untap "Similar idea" on a task
         * @description Nobody is paired twice on one task, unless their partner deletes their account. Untapping lowers the count and keeps the conversation.
         */
        post: operations["setSimilarIdea"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tags": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Suggest tags for typed text, or the most used tags without it */
        get: operations["listTags"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tags/suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Find the vocabulary’s tags in a text, without storing anything
         * @description It returns up to 12, the most mentioned first. A longer term hides those inside it, and a short acronym needs its capitals unless it has no vowel. An ambiguous alias gives each meaning, unless the text spells one out.
         */
        post: operations["suggestTags"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tags/common": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the broad disciplines, or the methods and instruments common in some fields */
        get: operations["listCommonTags"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Publish a task
         * @description The start date must not have ended in every time zone.
         */
        post: operations["publishTask"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a task */
        get: operations["getTask"];
        put?: never;
        post?: never;
        /**
         * Erase a task that never had a collaboration, and decline its pending proposals
         * @description Its text, files and questions are erased. Proposers keep their proposals, and conversations and reports stay.
         */
        delete: operations["deleteTask"];
        options?: never;
        head?: never;
        /**
         * Edit an open task
         * @description A date that has since passed can be kept. A list of files replaces the previous one. Opening an invited-only task to members sends its match alerts, and no other edit does.
         */
        patch: operations["updateTask"];
        trace?: never;
    };
    "/tasks/{id}/close": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Close an open task and decline its pending proposals */
        post: operations["closeTask"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{id}/access": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List who is invited to a task of the viewer or may read its private details */
        get: operations["listTaskAccess"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{id}/detail-grants/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Let an invitee or a proposer read the private details and files */
        put: operations["grantDetails"];
        post?: never;
        /** Revoke a user’s access to the private details and files */
        delete: operations["revokeDetails"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the viewer’s tasks, those that need attention first */
        get: operations["listOwnTasks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a user’s open tasks */
        get: operations["listUserTasks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/saved-tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the viewer’s saved tasks */
        get: operations["listSavedTasks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/saved-tasks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save a task */
        put: operations["saveTask"];
        post?: never;
        /** Remove a task from the saved tasks */
        delete: operations["unsaveTask"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attachments/{id}/thumbnail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the thumbnail of a JPEG, PNG, WebP or GIF file */
        get: operations["downloadThumbnail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /**
         * @description An upload whose name ends in one of these extensions is refused
         * @enum {string}
         */
        ProgramExtension: "apk" | "bat" | "cmd" | "dll" | "dmg" | "exe" | "ipa" | "jar" | "lnk" | "msi" | "pkg" | "scr" | "vbs";
        ClientFrame: components["schemas"]["SendMessageFrame"] | {
            /** @enum {string} */
            type: "conversation.read";
            /** Format: uuid */
            conversationId: string;
            sequence: number;
        } | {
            /** @enum {string} */
            type: "ping";
        };
        SendMessageFrame: {
            /** @enum {string} */
            type: "message.send";
            /** Format: uuid */
            clientId: string;
            /** Format: uuid */
            conversationId: string;
            body: string;
            /** Format: uuid */
            attachmentId?: string;
        };
        ServerFrame: {
            /** @enum {string} */
            type: "message.ack";
            /** Format: uuid */
            clientId: string;
            message: components["schemas"]["Message"];
        } | {
            /** @enum {string} */
            type: "message.error";
            /** Format: uuid */
            clientId: string | null;
            error: components["schemas"]["Error"];
            retryAfterSeconds?: number;
        } | {
            /** @enum {string} */
            type: "message.new";
            message: components["schemas"]["Message"];
        } | {
            /** @enum {string} */
            type: "conversation.new";
            conversation: components["schemas"]["Conversation"];
        } | {
            /** @enum {string} */
            type: "conversation.read";
            /** Format: uuid */
            conversationId: string;
            /** Format: uuid */
            userId: string;
            sequence: number;
        } | {
            /** @enum {string} */
            type: "resource.changed";
            /** @enum {string} */
            resource: "task" | "proposal" | "collaboration" | "conversation" | "connection" | "notification" | "user" | "account" | "moderation";
            /** Format: uuid */
            id: string;
        } | {
            /** @enum {string} */
            type: "notification.new";
            notification: components["schemas"]["Notification"];
        } | {
            /** @enum {string} */
            type: "pong";
        };
        Message: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            conversationId: string;
            /** Format: uuid */
            senderId: string | null;
            /** Format: uuid */
            clientId: string;
            sequence: number;
            /** @enum {string} */
            status: "visible" | "hidden" | "deleted";
            body: string;
            attachment: components["schemas"]["Attachment"] | null;
            isAttachmentDeleted: boolean;
            hiddenReason: string | null;
            /** Format: date-time */
            sentAt: string;
        };
        Attachment: {
            /** Format: uuid */
            id: string;
            fileName: string;
            mediaType: string;
            byteCount: number;
            isImage: boolean;
            /** Format: uuid */
            uploaderId: string;
            /** Format: date-time */
            createdAt: string;
        };
        Error: {
            /** @enum {string} */
            code: "malformed_request" | "unauthenticated" | "forbidden" | "account_suspended" | "profile_incomplete" | "profile_hidden" | "not_found" | "conflict" | "task_not_open" | "stale_version" | "idempotency_key_reused" | "payload_too_large" | "unsupported_media_type" | "invalid_input" | "rate_limited" | "internal_error" | "unavailable";
            message: string;
            fieldErrors?: {
                [key: string]: string;
            };
            /**
             * Format: uuid
             * @description With idempotency_key_reused: what the earlier request created
             */
            createdId?: string;
        };
        Conversation: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "direct" | "collaboration" | "similar_idea";
            memberIds: string[];
            otherMember: components["schemas"]["Participant"];
            /** Format: uuid */
            taskId: string | null;
            taskTitle: string | null;
            /** Format: uuid */
            collaborationId: string | null;
            /** @enum {string|null} */
            collaborationStatus: "active" | "completed" | "cancelled" | null;
            /** @description True if staff closed the collaboration as delivered. */
            isDelivered: boolean;
            /** Format: uuid */
            proposalId: string | null;
            lastMessage: components["schemas"]["Message"] | null;
            /** Format: date-time */
            lastMessageAt: string;
            unreadCount: number;
            lastReadSequence: number;
            otherLastReadSequence: number;
            /** @enum {string|null} */
            readOnlyReason: "account_deleted" | "blocked" | "profile_hidden" | "unavailable" | "not_connected" | "proposal_ended" | null;
        };
        Participant: {
            /** Format: uuid */
            id: string | null;
            displayName: string;
            /**
             * Format: uuid
             * @description For `GET /users/{id}/photos/{photoId}`. It changes with the photo.
             */
            photoId: string | null;
            /** @enum {string|null} */
            careerStage: "phd" | "postdoc" | "early_career" | "lab_head" | "independent" | "other" | null;
            affiliation: string | null;
            emailDomain: string | null;
            ratingAvg: number | null;
            reviewCount: number;
        };
        Notification: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            type: "proposal_received" | "proposal_edited" | "proposal_accepted" | "proposal_declined" | "task_edited" | "task_closed" | "task_reopened" | "proposal_on_hold" | "task_deleted" | "task_republished" | "details_shared" | "task_overdue" | "task_expired" | "invitation" | "task_match" | "question_asked" | "question_answered" | "message" | "similar_idea_match" | "confirmation_needed" | "collaboration_completed" | "collaboration_cancelled" | "amendment_proposed" | "amendment_accepted" | "amendment_declined" | "collaboration_escalated" | "collaboration_delivered" | "escalation_dismissed" | "partner_suspended" | "partner_reinstated" | "review_due" | "review_released" | "review_replied" | "connection_request" | "connection_accepted" | "report_received" | "report_actioned" | "report_dismissed" | "content_hidden" | "photo_removed" | "content_restored";
            category: components["schemas"]["NotificationCategory"];
            /** Format: uuid */
            refId: string;
            read: boolean;
            /** Format: date-time */
            createdAt: string;
            actor: {
                /** Format: uuid */
                id: string;
                displayName: string;
                /**
                 * Format: uuid
                 * @description For `GET /users/{id}/photos/{photoId}`. It changes with the photo.
                 */
                photoId: string | null;
            } | null;
            title: string;
            taskTitle: string | null;
            link: string | null;
            explanation: string | null;
            isAlertEnabled: boolean;
        };
        /** @enum {string} */
        NotificationCategory: "proposals" | "tasks" | "matching_tasks" | "messages" | "similar_ideas" | "collaborations" | "reviews" | "network" | "moderation";
        Session: {
            /** Format: uuid */
            id: string;
            deviceName: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            lastUsedAt: string;
            isCurrent: boolean;
        };
        CodeRequest: {
            /** Format: email */
            email: string;
        };
        Me: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /**
             * Format: uuid
             * @description For `GET /users/{id}/photos/{photoId}`. It changes with the photo.
             */
            photoId: string | null;
            /** @enum {string|null} */
            careerStage: "phd" | "postdoc" | "early_career" | "lab_head" | "independent" | "other" | null;
            affiliation: string | null;
            emailDomain: string | null;
            ratingAvg: number | null;
            reviewCount: number;
            country: string | null;
            bio: string;
            orcid: string | null;
            fields: string[];
            methods: string[];
            instruments: string[];
            skills: string[];
            capabilities: string[];
            education: components["schemas"]["Education"][];
            completedCount: number;
            publicationCount: number;
            followerCount: number;
            /** Format: date-time */
            createdAt: string;
            email: string;
            availableEmailDomain: string | null;
            isProfileComplete: boolean;
            isModerator: boolean;
            hiding: {
                reason: string;
                isReviewRequested: boolean;
            } | null;
            suspension: {
                reason: string;
            } | null;
        };
        Education: {
            /** Format: uuid */
            id: string;
            degree: string;
            institution: string;
            startYear: number;
            endYear: number | null;
        };
        EmailChangeRequest: {
            /** Format: email */
            email: string;
            code: string;
        };
        SignInResult: {
            token: string;
            user: components["schemas"]["Me"];
        };
        SignInRequest: {
            /** Format: email */
            email: string;
            code: string;
            deviceName?: string;
        };
        BlockResult: {
            activeCollaborations: {
                /** Format: uuid */
                id: string;
                title: string;
            }[];
        };
        BlockedUser: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /** Format: date-time */
            blockedAt: string;
        };
        /** @description A null value is unchanged. `previous` is the agreement when it was proposed. */
        Amendment: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            collaborationId: string;
            /** @enum {string} */
            status: "pending" | "accepted" | "declined" | "withdrawn" | "lapsed";
            isByViewer: boolean;
            terms: string | null;
            deliverables: string | null;
            /** Format: date */
            dueDate: string | null;
            contributionRoles: components["schemas"]["ContributionRole"][] | null;
            previous: components["schemas"]["Agreement"];
            note: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            resolvedAt: string | null;
            /** @description Why a moderator hid the amendment. Only its proposer receives it. */
            hiddenReason: string | null;
            allowedActions: ("accept" | "decline" | "withdraw" | "report")[];
        };
        /**
         * @description A role of CRediT (ANSI/NISO Z39.104-2022).
         * @enum {string}
         */
        ContributionRole: "conceptualization" | "data_curation" | "formal_analysis" | "funding_acquisition" | "investigation" | "methodology" | "project_administration" | "resources" | "software" | "supervision" | "validation" | "visualization" | "writing_original_draft" | "writing_review_editing";
        Agreement: {
            terms: string;
            deliverables: string;
            /** Format: date */
            dueDate: string;
            contributionRoles: components["schemas"]["ContributionRole"][];
        };
        /** @description At least one value must differ from the agreement. */
        NewAmendment: {
            terms?: string;
            deliverables?: string;
            /** Format: date */
            dueDate?: string;
            contributionRoles?: components["schemas"]["ContributionRole"][];
            note?: string;
        };
        Milestone: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            collaborationId: string;
            title: string;
            /** Format: date */
            dueDate: string | null;
            done: boolean;
            position: number;
        };
        /** @description To undo a deletion, send the deleted milestone with its id and position. */
        NewMilestone: {
            title: string;
            /** Format: date */
            dueDate?: string | null;
            done?: boolean;
            /** Format: uuid */
            id?: string;
            position?: number;
        };
        MilestoneChanges: {
            title?: string;
            /** Format: date */
            dueDate?: string | null;
            done?: boolean;
        };
        Review: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            collaborationId: string;
            /** Format: uuid */
            authorId: string | null;
            author: components["schemas"]["Participant"];
            /** Format: uuid */
            subjectId: string;
            /** @description Null if the task is hidden. */
            taskTitle: string | null;
            rating: number;
            comment: string;
            /** Format: date-time */
            submittedAt: string;
            /** Format: date-time */
            releasedAt: string | null;
            /** @description Why a moderator hid the review. Only its author receives a hidden review. */
            hiddenReason: string | null;
            reply: {
                body: string;
                /** Format: date-time */
                createdAt: string;
            } | null;
            /** @description Why a moderator hid the reply. Only its author receives a hidden reply. */
            replyHiddenReason: string | null;
            /** Format: date-time */
            replyDeadline: string | null;
            allowedActions: "reply"[];
        };
        NewReview: {
            rating: number;
            comment: string;
        };
        ReviewChanges: {
            rating?: number;
            comment?: string;
        };
        NewReviewReply: {
            body: string;
        };
        CollaborationSummary: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            taskId: string;
            title: string;
            /** @enum {string} */
            taskType: "instrument_run" | "methods_review" | "statistical_analysis" | "coauthor" | "other";
            /** @enum {string} */
            status: "active" | "completed" | "cancelled";
            /** @enum {string} */
            viewerRole: "owner" | "collaborator";
            partner: components["schemas"]["Participant"];
            /** Format: date */
            dueDate: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            ownerConfirmedAt: string | null;
            /** Format: date-time */
            collaboratorConfirmedAt: string | null;
            /** Format: date-time */
            completedAt: string | null;
            /** Format: date-time */
            cancelledAt: string | null;
            /**
             * Format: date-time
             * @description When staff closed it as delivered, although the owner did not confirm.
             */
            deliveredAt: string | null;
            /** Format: uuid */
            conversationId: string;
            /** Format: date-time */
            reviewDeadline: string | null;
            /** @enum {string|null} */
            nextAction: "confirm" | "give_statement" | "answer_amendment" | "review" | null;
            allowedActions: ("edit_milestones" | "tick_milestones" | "confirm" | "withdraw_confirmation" | "cancel" | "review" | "edit_review" | "amend" | "escalate" | "give_statement")[];
            milestoneCount: number;
            doneMilestoneCount: number;
            /** @description Null until it is released. */
            receivedRating: number | null;
        };
        Collaboration: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            taskId: string;
            title: string;
            /** @enum {string} */
            taskType: "instrument_run" | "methods_review" | "statistical_analysis" | "coauthor" | "other";
            /** @enum {string} */
            status: "active" | "completed" | "cancelled";
            /** @enum {string} */
            viewerRole: "owner" | "collaborator";
            partner: components["schemas"]["Participant"];
            /** Format: date */
            dueDate: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            ownerConfirmedAt: string | null;
            /** Format: date-time */
            collaboratorConfirmedAt: string | null;
            /** Format: date-time */
            completedAt: string | null;
            /** Format: date-time */
            cancelledAt: string | null;
            /**
             * Format: date-time
             * @description When staff closed it as delivered, although the owner did not confirm.
             */
            deliveredAt: string | null;
            /** Format: uuid */
            conversationId: string;
            /** Format: date-time */
            reviewDeadline: string | null;
            /** @enum {string|null} */
            nextAction: "confirm" | "give_statement" | "answer_amendment" | "review" | null;
            allowedActions: ("edit_milestones" | "tick_milestones" | "confirm" | "withdraw_confirmation" | "cancel" | "review" | "edit_review" | "amend" | "escalate" | "give_statement")[];
            /** Format: uuid */
            proposalId: string;
            /** Format: uuid */
            ownerId: string | null;
            /** Format: uuid */
            collaboratorId: string | null;
            deliverables: string;
            approach: string;
            terms: string;
            contributionRoles: components["schemas"]["ContributionRole"][];
            pendingAmendment: components["schemas"]["Amendment"] | null;
            /**
             * Format: date-time
             * @description When an amendment was last accepted.
             */
            amendedAt: string | null;
            milestones: components["schemas"]["Milestone"][];
            cancellation: {
                isByViewer: boolean;
                reason: string | null;
            } | null;
            /**
             * Format: date-time
             * @description When the member who has not confirmed was last reminded.
             */
            confirmationRemindedAt: string | null;
            /** Format: date-time */
            escalationOpensAt: string | null;
            escalation: components["schemas"]["Escalation"] | null;
            /**
             * Format: date-time
             * @description When the daily job releases a review that is still alone at `reviewDeadline`.
             */
            reviewReleaseAt: string | null;
            isTaskVisible: boolean;
            isPartnerVisible: boolean;
            isPartnerSuspended: boolean;
            viewerReview: components["schemas"]["Review"] | null;
            partnerReview: components["schemas"]["Review"] | null;
            /** @enum {string} */
            partnerReviewStatus: "none" | "submitted" | "released" | "removed";
        };
        Escalation: {
            /** @enum {string} */
            status: "open" | "dismissed" | "delivered";
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            statementDeadline: string;
            /** Format: date-time */
            statementAt: string | null;
            /** @description What the viewer told staff. Neither member reads the other’s text. */
            viewerStatement: string | null;
        };
        ConfirmationRequest: {
            /** @description If false, the request fails with `stale_version` once the partner has confirmed. */
            isFinal?: boolean;
        };
        CancellationRequest: {
            reason?: string;
        };
        PublicCollaboration: {
            /** Format: uuid */
            id: string;
            /**
             * Format: uuid
             * @description Null if the viewer cannot open it.
             */
            taskId: string | null;
            /** @description Null if the task was invited-only or is deleted. */
            title: string | null;
            /** @enum {string} */
            taskType: "instrument_run" | "methods_review" | "statistical_analysis" | "coauthor" | "other";
            /** @enum {string} */
            role: "owner" | "collaborator";
            /**
             * Format: date-time
             * @description Equals `deliveredAt` if that is set.
             */
            completedAt: string;
            /**
             * Format: date-time
             * @description Set if the work was delivered but not confirmed.
             */
            deliveredAt: string | null;
        };
        /** @description Send exactly one of the properties. */
        OpenConversationRequest: {
            /** Format: uuid */
            userId?: string;
            /** Format: uuid */
            proposalId?: string;
        };
        FeedTask: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            owner: components["schemas"]["UserSummary"];
            title: string;
            /** @enum {string} */
            type: "instrument_run" | "methods_review" | "statistical_analysis" | "coauthor" | "other";
            objective: string;
            fields: string[];
            techniques: string[];
            instruments: string[];
            deliverables: string;
            /** Format: date */
            startDate: string;
            /** Format: date */
            dueDate: string;
            openTo: ("coauthorship" | "acknowledgement" | "instrument_time" | "skill_exchange" | "paid_work")[];
            version: number;
            /** @enum {string|null} */
            workMode: "remote" | "samples_by_post" | "on_site" | null;
            country: string | null;
            /** @enum {string} */
            visibility: "members" | "link" | "invited";
            /** @enum {string} */
            status: "open" | "in_progress" | "completed" | "closed";
            /**
             * Format: uuid
             * @description The task that posted this one again, if the viewer can see it.
             */
            nextTaskId: string | null;
            proposalCount: number;
            similarCount: number;
            /** Format: date-time */
            createdAt: string;
            hiddenReason: string | null;
            sharedTags: string[];
            isSaved: boolean;
            hasApplied: boolean;
            similarIdea: {
                active: boolean;
                /** Format: uuid */
                conversationId: string | null;
            };
            viewerProposal: {
                /** Format: uuid */
                id: string;
                /** @enum {string} */
                status: "pending" | "accepted" | "declined" | "withdrawn";
                /** @enum {string|null} */
                declineCause: "owner" | "other_accepted" | "task_closed" | null;
                /** @enum {string|null} */
                collaborationStatus: "active" | "completed" | "cancelled" | null;
                /** @description True if staff closed the collaboration as delivered. */
                isDelivered: boolean;
            } | null;
            allowedActions: ("propose" | "tap" | "ask" | "save" | "report" | "invite" | "edit" | "close" | "repost" | "duplicate" | "delete" | "grant" | "shareByLink")[];
            score: number;
        };
        UserSummary: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /**
             * Format: uuid
             * @description For `GET /users/{id}/photos/{photoId}`. It changes with the photo.
             */
            photoId: string | null;
            /** @enum {string|null} */
            careerStage: "phd" | "postdoc" | "early_career" | "lab_head" | "independent" | "other" | null;
            affiliation: string | null;
            emailDomain: string | null;
            ratingAvg: number | null;
            reviewCount: number;
        };
        IdempotencyKeyStatus: {
            /** @description False until a create with the key has committed */
            isUsed: boolean;
            /**
             * Format: uuid
             * @description Null unless the key created a single resource
             */
            createdId: string | null;
            /** @description A key that was used longer ago can read as unused */
            lifetimeDays: number;
        };
        Audience: {
            researcherCount: number;
        };
        SuggestedResearcher: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /**
             * Format: uuid
             * @description For `GET /users/{id}/photos/{photoId}`. It changes with the photo.
             */
            photoId: string | null;
            /** @enum {string|null} */
            careerStage: "phd" | "postdoc" | "early_career" | "lab_head" | "independent" | "other" | null;
            affiliation: string | null;
            emailDomain: string | null;
            ratingAvg: number | null;
            reviewCount: number;
            score: number;
            sharedTags: string[];
            invitationState: components["schemas"]["InvitationState"];
            /** @description Of the task. An invitation grants them. */
            hasPrivateDetails: boolean;
        };
        /** @enum {string} */
        InvitationState: "invitable" | "invited" | "applied";
        SuggestedOffering: {
            /** Format: uuid */
            id: string;
            owner: components["schemas"]["UserSummary"];
            title: string;
            description: string;
            fields: string[];
            methods: string[];
            instruments: string[];
            /** @enum {string|null} */
            workMode: "remote" | "samples_by_post" | "on_site" | null;
            country: string | null;
            isAvailable: boolean;
            hiddenReason: string | null;
            /** Format: date-time */
            createdAt: string;
            allowedActions: ("request" | "report" | "edit" | "delete")[];
            invitationState: components["schemas"]["InvitationState"];
            /** @description Of the task. An invitation grants them. */
            hasPrivateDetails: boolean;
        };
        Invitation: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            taskId: string;
            /** Format: uuid */
            userId: string;
            /** Format: date-time */
            createdAt: string;
        };
        InvitableTask: {
            /** Format: uuid */
            id: string;
            title: string;
            /** Format: date */
            dueDate: string;
            invitationState: components["schemas"]["InvitationState"];
            /** @description Of the task. An invitation grants them. */
            hasPrivateDetails: boolean;
        };
        Report: {
            targetType: components["schemas"]["ReportTargetType"];
            /** Format: uuid */
            targetId: string;
            /** Format: uuid */
            id: string;
            reason: components["schemas"]["ReportReason"];
            status: components["schemas"]["ReportStatus"];
            /** Format: date-time */
            createdAt: string;
            blockableUser: {
                /** Format: uuid */
                id: string;
                displayName: string;
                /**
                 * Format: uuid
                 * @description For `GET /users/{id}/photos/{photoId}`. It changes with the photo.
                 */
                photoId: string | null;
            } | null;
        };
        /** @enum {string} */
        ReportTargetType: "task" | "user" | "message" | "proposal" | "review" | "question" | "amendment" | "review_reply" | "collaboration" | "offering" | "answer";
        /** @enum {string} */
        ReportReason: "spam" | "harassment" | "impersonation" | "authorship_for_sale" | "personal_data" | "false_or_retaliatory" | "other" | "unconfirmed_delivery" | "found_by_staff" | "profile_corrected";
        /** @enum {string} */
        ReportStatus: "open" | "resolved";
        StatementInput: {
            details: string;
        };
        WaitingTask: {
            /** Format: uuid */
            id: string;
            title: string;
            /** Format: date-time */
            createdAt: string;
            /** @description Researchers who share a tag with the task, counted up to 100 */
            matchCount: number;
        };
        TaskStatistics: {
            postedCount: number;
            proposedToCount: number;
            acceptedCount: number;
            completedCount: number;
            /** @description From 0 to 1, of the tasks that are at least a week old */
            shareProposedWithinWeek: number | null;
            medianSecondsToFirstProposal: number | null;
        };
        SignUpWeek: {
            /**
             * Format: date
             * @description A Monday, in UTC
             */
            startDate: string;
            userCount: number;
        };
        AlertCandidate: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /**
             * Format: uuid
             * @description For `GET /users/{id}/photos/{photoId}`. It changes with the photo.
             */
            photoId: string | null;
            /** @enum {string|null} */
            careerStage: "phd" | "postdoc" | "early_career" | "lab_head" | "independent" | "other" | null;
            affiliation: string | null;
            emailDomain: string | null;
            ratingAvg: number | null;
            reviewCount: number;
            sharedTags: string[];
            /** @enum {string} */
            alertState: "alertable" | "alerted" | "unavailable";
        };
        AlertResult: {
            alertedCount: number;
        };
        AlertInput: {
            userIds: string[];
        };
        CustomTag: {
            id: number;
            /** @enum {string} */
            kind: "field" | "method" | "instrument";
            label: string;
            userCount: number;
            taskCount: number;
            offeringCount: number;
        };
        TagChangeInput: {
            label: string;
            reason: string;
        };
        TagRemovalInput: {
            reason: string;
        };
        ReportInput: {
            /** @enum {string} */
            targetType: "task" | "user" | "message" | "proposal" | "review" | "question" | "amendment" | "review_reply" | "offering" | "answer";
            /** Format: uuid */
            targetId: string;
            /** @enum {string} */
            reason: "spam" | "harassment" | "impersonation" | "authorship_for_sale" | "personal_data" | "false_or_retaliatory" | "other";
            details?: string;
        };
        ModerationCaseSummary: {
            targetType: components["schemas"]["ReportTargetType"];
            /** Format: uuid */
            targetId: string;
            /** Format: uuid */
            id: string;
            status: components["schemas"]["ReportStatus"];
            headline: string | null;
            author: components["schemas"]["Participant"];
            reasons: components["schemas"]["ReportReason"][];
            reportCount: number;
            latestAction: components["schemas"]["ModerationAction"] | null;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        ModerationAction: "dismiss" | "hide" | "restore" | "suspend" | "reinstate" | "close_as_delivered" | "remove_photo";
        ModerationCase: components["schemas"]["ModerationCaseSummary"] & {
            isTargetDeleted: boolean;
            hiddenReason: string | null;
            suspensionReason: string | null;
            escalation: components["schemas"]["CaseEscalation"] | null;
            reports: components["schemas"]["CaseReport"][];
            history: components["schemas"]["AuditEntry"][];
            allowedActions: components["schemas"]["ModerationAction"][];
        };
        CaseEscalation: {
            /** Format: date-time */
            confirmedAt: string | null;
            /** Format: date-time */
            remindedAt: string | null;
            cancellation: {
                isByOwner: boolean;
                /** Format: date-time */
                createdAt: string;
            } | null;
            /** Format: date-time */
            statementDeadline: string;
            statement: string | null;
            /** Format: date-time */
            statementAt: string | null;
        };
        CaseReport: {
            /** Format: uuid */
            id: string;
            reporter: components["schemas"]["Participant"];
            reason: components["schemas"]["ReportReason"];
            details: string | null;
            snapshot: components["schemas"]["ReportSnapshot"] | null;
            status: components["schemas"]["ReportStatus"];
            /** Format: date-time */
            createdAt: string;
        };
        ReportSnapshot: {
            headline: string;
            properties: {
                /** @enum {string} */
                name: "objective" | "deliverables" | "privateDetails" | "tags" | "affiliation" | "orcid" | "bio" | "skills" | "education" | "publications" | "task" | "approach" | "terms" | "subject" | "rating" | "comment" | "question" | "answer" | "description" | "note" | "reply" | "milestones";
                text: string;
            }[];
            messages: components["schemas"]["SnapshotMessage"][];
            files?: components["schemas"]["Attachment"][];
            /** Format: uuid */
            photoId?: string;
            agreement?: components["schemas"]["Agreement"];
        };
        SnapshotMessage: {
            /** Format: uuid */
            id: string;
            isByReporter: boolean;
            isReported: boolean;
            body: string;
            attachment: components["schemas"]["Attachment"] | null;
            /** Format: date-time */
            sentAt: string;
        };
        AuditEntry: {
            /** Format: uuid */
            id: string;
            targetType: components["schemas"]["ReportTargetType"] | null;
            /** Format: uuid */
            targetId: string | null;
            tagLabel: string | null;
            newTagLabel: string | null;
            /** @enum {string} */
            action: "dismiss" | "hide" | "restore" | "suspend" | "reinstate" | "close_as_delivered" | "merge_tag" | "rename_tag" | "remove_tag" | "remove_photo";
            reason: string;
            moderator: components["schemas"]["Participant"];
            author: components["schemas"]["Participant"];
            /** Format: date-time */
            createdAt: string;
        };
        ResolutionInput: {
            /** @enum {string} */
            action: "dismiss" | "hide" | "remove_photo" | "suspend" | "close_as_delivered";
            reason: string;
            /** @description With `suspend`: hide the target too */
            hideContent?: boolean;
        };
        DirectActionInput: {
            /** @enum {string} */
            targetType: "task" | "user" | "message" | "proposal" | "review" | "question" | "amendment" | "review_reply" | "offering" | "answer";
            /** Format: uuid */
            targetId: string;
            /** @enum {string} */
            action: "hide" | "remove_photo" | "suspend";
            reason: string;
            /** @description With `suspend`: hide the target too */
            hideContent?: boolean;
        };
        ReversalInput: {
            /** @enum {string} */
            action: "restore" | "reinstate";
            reason: string;
        };
        Follow: {
            user: components["schemas"]["UserSummary"];
            isFollowing: boolean;
        };
        Connection: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            requesterId: string;
            /** Format: uuid */
            addresseeId: string;
            /** @enum {string} */
            status: "pending" | "accepted";
            /** Format: date-time */
            createdAt: string;
            allowedActions: ("accept" | "decline" | "withdraw" | "remove")[];
            user: components["schemas"]["UserSummary"];
        };
        NetworkCounts: {
            connectionCount: number;
            incomingCount: number;
        };
        ConnectionRequest: {
            /** Format: uuid */
            addresseeId: string;
        };
        UnreadNotificationCount: {
            unreadCount: number;
        };
        ReadNotificationsInput: {
            /** Format: uuid */
            refId?: string;
        };
        NotificationPreferences: {
            categories: {
                alert: boolean;
                email: boolean;
                category: components["schemas"]["NotificationCategory"];
            }[];
            weeklyEmail: boolean;
            openTo: ("coauthorship" | "acknowledgement" | "instrument_time" | "skill_exchange" | "paid_work")[];
        };
        NotificationPreferenceChanges: {
            categories?: {
                alert?: boolean;
                email?: boolean;
                category: components["schemas"]["NotificationCategory"];
            }[];
            weeklyEmail?: boolean;
            offers?: {
                /** @enum {string} */
                offer: "coauthorship" | "acknowledgement" | "instrument_time" | "skill_exchange" | "paid_work";
                isSelected: boolean;
            }[];
        };
        Offering: {
            /** Format: uuid */
            id: string;
            owner: components["schemas"]["UserSummary"];
            title: string;
            description: string;
            fields: string[];
            methods: string[];
            instruments: string[];
            /** @enum {string|null} */
            workMode: "remote" | "samples_by_post" | "on_site" | null;
            country: string | null;
            isAvailable: boolean;
            hiddenReason: string | null;
            /** Format: date-time */
            createdAt: string;
            allowedActions: ("request" | "report" | "edit" | "delete")[];
        };
        OfferingInput: {
            title: string;
            description: string;
            fields: string[];
            methods?: string[];
            instruments?: string[];
            /** @enum {string|null} */
            workMode?: "remote" | "samples_by_post" | "on_site" | null;
            country?: string | null;
            isAvailable?: boolean;
        };
        OfferingUpdate: {
            title?: string;
            description?: string;
            fields?: string[];
            methods?: string[];
            instruments?: string[];
            /** @enum {string|null} */
            workMode?: "remote" | "samples_by_post" | "on_site" | null;
            country?: string | null;
            isAvailable?: boolean;
        };
        ProfileUpdate: {
            displayName?: string;
            /** @enum {string|null} */
            careerStage?: "phd" | "postdoc" | "early_career" | "lab_head" | "independent" | "other" | null;
            affiliation?: string | null;
            country?: string | null;
            bio?: string;
            orcid?: string | null;
            showsEmailDomain?: boolean;
            fields?: string[];
            methods?: string[];
            instruments?: string[];
            skills?: string[];
            capabilities?: string[];
            education?: components["schemas"]["EducationInput"][];
        };
        EducationInput: {
            degree: string;
            institution: string;
            startYear: number;
            endYear?: number | null;
        };
        Profile: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /**
             * Format: uuid
             * @description For `GET /users/{id}/photos/{photoId}`. It changes with the photo.
             */
            photoId: string | null;
            /** @enum {string|null} */
            careerStage: "phd" | "postdoc" | "early_career" | "lab_head" | "independent" | "other" | null;
            affiliation: string | null;
            emailDomain: string | null;
            ratingAvg: number | null;
            reviewCount: number;
            country: string | null;
            bio: string;
            orcid: string | null;
            fields: string[];
            methods: string[];
            instruments: string[];
            skills: string[];
            capabilities: string[];
            education: components["schemas"]["Education"][];
            completedCount: number;
            publicationCount: number;
            followerCount: number;
            /** Format: date-time */
            createdAt: string;
            sharedTags: string[];
            isFollowing: boolean;
            followsViewer: boolean;
            connection: components["schemas"]["ConnectionState"] | null;
            hiddenReason: string | null;
            allowedActions: ("edit" | "follow" | "unfollow" | "connect" | "message" | "invite" | "report" | "block")[];
        };
        ConnectionState: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            requesterId: string;
            /** Format: uuid */
            addresseeId: string;
            /** @enum {string} */
            status: "pending" | "accepted";
            /** Format: date-time */
            createdAt: string;
            allowedActions: ("accept" | "decline" | "withdraw" | "remove")[];
        };
        Proposal: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            taskId: string;
            task: {
                title: string;
                /** @enum {string} */
                type: "instrument_run" | "methods_review" | "statistical_analysis" | "coauthor" | "other";
                /** @enum {string} */
                status: "open" | "in_progress" | "completed" | "closed";
                /** Format: date */
                dueDate: string;
                deliverables: string;
                version: number;
                proposalCount: number;
                hasPrivateDetails: boolean;
            } | null;
            /** @description For the proposer: the task’s successor, while it is open and has no proposal of theirs. */
            openNextTask: {
                /** Format: uuid */
                id: string;
                deliverables: string;
                version: number;
            } | null;
            /** @description The proposer has a grant on the task. */
            hasDetailGrant: boolean;
            /** Format: uuid */
            proposerId: string;
            proposer: components["schemas"]["UserSummary"];
            proposerCompletedCount: number;
            proposerPublicationCount: number;
            sharedTags: string[];
            approach: string;
            terms: string;
            /** Format: date */
            estimatedDate: string;
            /** @description The task’s, as the proposer read them. Empty if `task` is null. */
            deliverables: string;
            contributionRoles: components["schemas"]["ContributionRole"][];
            files: components["schemas"]["Attachment"][];
            /** @enum {string} */
            status: "pending" | "accepted" | "declined" | "withdrawn";
            /** @description It is pending, but cannot be accepted while its task is unavailable. */
            isOnHold: boolean;
            /** @enum {string|null} */
            declineCause: "owner" | "other_accepted" | "task_closed" | null;
            version: number;
            /** Format: date-time */
            createdAt: string;
            hiddenReason: string | null;
            /** Format: uuid */
            collaborationId: string | null;
            /** @enum {string|null} */
            collaborationStatus: "active" | "completed" | "cancelled" | null;
            /** @description True if staff closed the collaboration as delivered. */
            isDelivered: boolean;
            allowedActions: ("accept" | "decline" | "edit" | "withdraw" | "resend" | "message" | "report")[];
        };
        NewProposal: {
            approach: string;
            terms?: string;
            /** Format: date */
            estimatedDate: string;
            contributionRoles?: components["schemas"]["ContributionRole"][];
            /** @description Uploads of PUT /attachments/{id}, or files of the viewer’s other proposals */
            fileIds?: string[];
            /** @description The `version` of the task that the proposer read; 409 if it is stale. In an edit, it adopts the deliverables of that version. */
            taskVersion?: number;
        };
        ProposalChanges: {
            approach?: string;
            terms?: string;
            /** Format: date */
            estimatedDate?: string;
            contributionRoles?: components["schemas"]["ContributionRole"][];
            /** @description Uploads of PUT /attachments/{id}, or files of the viewer’s other proposals */
            fileIds?: string[];
            /** @description The `version` of the task that the proposer read; 409 if it is stale. In an edit, it adopts the deliverables of that version. */
            taskVersion?: number;
        };
        Acceptance: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            taskId: string;
            title: string;
            /** @enum {string} */
            taskType: "instrument_run" | "methods_review" | "statistical_analysis" | "coauthor" | "other";
            /** @enum {string} */
            status: "active" | "completed" | "cancelled";
            /** @enum {string} */
            viewerRole: "owner" | "collaborator";
            partner: components["schemas"]["Participant"];
            /** Format: date */
            dueDate: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            ownerConfirmedAt: string | null;
            /** Format: date-time */
            collaboratorConfirmedAt: string | null;
            /** Format: date-time */
            completedAt: string | null;
            /** Format: date-time */
            cancelledAt: string | null;
            /**
             * Format: date-time
             * @description When staff closed it as delivered, although the owner did not confirm.
             */
            deliveredAt: string | null;
            /** Format: uuid */
            conversationId: string;
            /** Format: date-time */
            reviewDeadline: string | null;
            /** @enum {string|null} */
            nextAction: "confirm" | "give_statement" | "answer_amendment" | "review" | null;
            allowedActions: ("edit_milestones" | "tick_milestones" | "confirm" | "withdraw_confirmation" | "cancel" | "review" | "edit_review" | "amend" | "escalate" | "give_statement")[];
            /** Format: uuid */
            proposalId: string;
            /** Format: uuid */
            ownerId: string | null;
            /** Format: uuid */
            collaboratorId: string | null;
            deliverables: string;
            approach: string;
            terms: string;
            contributionRoles: components["schemas"]["ContributionRole"][];
            pendingAmendment: components["schemas"]["Amendment"] | null;
            /**
             * Format: date-time
             * @description When an amendment was last accepted.
             */
            amendedAt: string | null;
            milestones: components["schemas"]["Milestone"][];
            cancellation: {
                isByViewer: boolean;
                reason: string | null;
            } | null;
            /**
             * Format: date-time
             * @description When the member who has not confirmed was last reminded.
             */
            confirmationRemindedAt: string | null;
            /** Format: date-time */
            escalationOpensAt: string | null;
            escalation: components["schemas"]["Escalation"] | null;
            /**
             * Format: date-time
             * @description When the daily job releases a review that is still alone at `reviewDeadline`.
             */
            reviewReleaseAt: string | null;
            isTaskVisible: boolean;
            isPartnerVisible: boolean;
            isPartnerSuspended: boolean;
            viewerReview: components["schemas"]["Review"] | null;
            partnerReview: components["schemas"]["Review"] | null;
            /** @enum {string} */
            partnerReviewStatus: "none" | "submitted" | "released" | "removed";
            /**
             * Format: uuid
             * @description The copy that `shouldRepublishTask` published.
             */
            nextTaskId: string | null;
        };
        AcceptRequest: {
            version: number;
            /** @description Also publishes a copy of the task, and tells the other proposers. */
            shouldRepublishTask?: boolean;
        };
        ImportPreview: {
            items: components["schemas"]["ParsedPublication"][];
            skipped: components["schemas"]["SkippedEntry"][];
        };
        ParsedPublication: {
            title: string;
            venue: string;
            year: number;
            doi: string | null;
            url: string | null;
            /** @description The keywords that the file gives, used only to suggest tags */
            keywords: string[];
            /** @enum {string|null} */
            duplicateIn: "profile" | "file" | null;
            /** @description Importing it gives its duplicate on the profile a missing venue, DOI or link */
            addsDetails: boolean;
        };
        SkippedEntry: {
            line: number;
            label: string;
            reason: string;
        };
        ImportResult: {
            importedCount: number;
            duplicateCount: number;
        };
        PublicationImport: {
            items: components["schemas"]["ImportedPublication"][];
        };
        ImportedPublication: {
            title: string;
            venue?: string;
            year: number;
            doi?: string | null;
            url?: string | null;
            keywords?: string[];
        };
        Publication: {
            /** Format: uuid */
            id: string;
            title: string;
            venue: string;
            year: number;
            doi: string | null;
            url: string | null;
            link: string | null;
        };
        PublicationInput: {
            title: string;
            venue?: string;
            year: number;
            doi?: string | null;
            url?: string | null;
        };
        PublicationUpdate: {
            title?: string;
            venue?: string;
            year?: number;
            doi?: string | null;
            url?: string | null;
        };
        PublicationTag: {
            kind: components["schemas"]["TagKind"];
            label: string;
            publicationCount: number;
        };
        /** @enum {string} */
        TagKind: "field" | "method" | "instrument";
        Question: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            taskId: string;
            /** Format: uuid */
            taskOwnerId: string;
            asker: components["schemas"]["UserSummary"];
            body: string;
            answer: string | null;
            answerHiddenReason: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            answeredAt: string | null;
            hiddenReason: string | null;
            allowedActions: ("answer" | "delete" | "report" | "report_answer")[];
        };
        NewQuestion: {
            body: string;
        };
        NewAnswer: {
            answer: string;
        };
        TaskSummary: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            owner: components["schemas"]["UserSummary"];
            title: string;
            /** @enum {string} */
            type: "instrument_run" | "methods_review" | "statistical_analysis" | "coauthor" | "other";
            objective: string;
            fields: string[];
            techniques: string[];
            instruments: string[];
            deliverables: string;
            /** Format: date */
            startDate: string;
            /** Format: date */
            dueDate: string;
            openTo: ("coauthorship" | "acknowledgement" | "instrument_time" | "skill_exchange" | "paid_work")[];
            version: number;
            /** @enum {string|null} */
            workMode: "remote" | "samples_by_post" | "on_site" | null;
            country: string | null;
            /** @enum {string} */
            visibility: "members" | "link" | "invited";
            /** @enum {string} */
            status: "open" | "in_progress" | "completed" | "closed";
            /**
             * Format: uuid
             * @description The task that posted this one again, if the viewer can see it.
             */
            nextTaskId: string | null;
            proposalCount: number;
            similarCount: number;
            /** Format: date-time */
            createdAt: string;
            hiddenReason: string | null;
            sharedTags: string[];
            isSaved: boolean;
            hasApplied: boolean;
            similarIdea: {
                active: boolean;
                /** Format: uuid */
                conversationId: string | null;
            };
            viewerProposal: {
                /** Format: uuid */
                id: string;
                /** @enum {string} */
                status: "pending" | "accepted" | "declined" | "withdrawn";
                /** @enum {string|null} */
                declineCause: "owner" | "other_accepted" | "task_closed" | null;
                /** @enum {string|null} */
                collaborationStatus: "active" | "completed" | "cancelled" | null;
                /** @description True if staff closed the collaboration as delivered. */
                isDelivered: boolean;
            } | null;
            allowedActions: ("propose" | "tap" | "ask" | "save" | "report" | "invite" | "edit" | "close" | "repost" | "duplicate" | "delete" | "grant" | "shareByLink")[];
        };
        ResearcherSummary: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /**
             * Format: uuid
             * @description For `GET /users/{id}/photos/{photoId}`. It changes with the photo.
             */
            photoId: string | null;
            /** @enum {string|null} */
            careerStage: "phd" | "postdoc" | "early_career" | "lab_head" | "independent" | "other" | null;
            affiliation: string | null;
            emailDomain: string | null;
            ratingAvg: number | null;
            reviewCount: number;
            country: string | null;
            fields: string[];
            methods: string[];
            instruments: string[];
            sharedTags: string[];
        };
        /**
         * @default tasks
         * @enum {string}
         */
        SearchScope: "tasks" | "researchers" | "offerings";
        SimilarIdeaState: {
            similarCount: number;
            active: boolean;
            /** Format: uuid */
            conversationId: string | null;
        };
        Tag: {
            label: string;
            aliases: string[];
            userCount: number;
            isExactMatch: boolean;
        };
        TagReference: {
            kind: components["schemas"]["TagKind"];
            label: string;
        };
        TagSuggestionRequest: {
            text: string;
        };
        Task: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            owner: components["schemas"]["UserSummary"];
            title: string;
            /** @enum {string} */
            type: "instrument_run" | "methods_review" | "statistical_analysis" | "coauthor" | "other";
            objective: string;
            fields: string[];
            techniques: string[];
            instruments: string[];
            deliverables: string;
            /** Format: date */
            startDate: string;
            /** Format: date */
            dueDate: string;
            openTo: ("coauthorship" | "acknowledgement" | "instrument_time" | "skill_exchange" | "paid_work")[];
            version: number;
            /** @enum {string|null} */
            workMode: "remote" | "samples_by_post" | "on_site" | null;
            country: string | null;
            /** @enum {string} */
            visibility: "members" | "link" | "invited";
            /** @enum {string} */
            status: "open" | "in_progress" | "completed" | "closed";
            /**
             * Format: uuid
             * @description The task that posted this one again, if the viewer can see it.
             */
            nextTaskId: string | null;
            proposalCount: number;
            similarCount: number;
            /** Format: date-time */
            createdAt: string;
            hiddenReason: string | null;
            sharedTags: string[];
            isSaved: boolean;
            hasApplied: boolean;
            similarIdea: {
                active: boolean;
                /** Format: uuid */
                conversationId: string | null;
            };
            viewerProposal: {
                /** Format: uuid */
                id: string;
                /** @enum {string} */
                status: "pending" | "accepted" | "declined" | "withdrawn";
                /** @enum {string|null} */
                declineCause: "owner" | "other_accepted" | "task_closed" | null;
                /** @enum {string|null} */
                collaborationStatus: "active" | "completed" | "cancelled" | null;
                /** @description True if staff closed the collaboration as delivered. */
                isDelivered: boolean;
            } | null;
            allowedActions: ("propose" | "tap" | "ask" | "save" | "report" | "invite" | "edit" | "close" | "repost" | "duplicate" | "delete" | "grant" | "shareByLink")[];
            /** Format: uuid */
            collaborationId: string | null;
            /** @description How many researchers were alerted; only for the owner. */
            alertCount: number | null;
            /** @description There is private text or a private file. */
            hasPrivateDetails: boolean;
            /** @description Null unless the viewer is the owner or has a grant. */
            privateDetails: string | null;
            /** @description Private files are listed only with a grant. */
            files: components["schemas"]["TaskFile"][];
        };
        TaskFile: {
            /** Format: uuid */
            id: string;
            fileName: string;
            mediaType: string;
            byteCount: number;
            isImage: boolean;
            /** Format: uuid */
            uploaderId: string;
            /** Format: date-time */
            createdAt: string;
            isPrivate: boolean;
        };
        CreateTaskRequest: {
            title: string;
            /** @enum {string} */
            type: "instrument_run" | "methods_review" | "statistical_analysis" | "coauthor" | "other";
            objective: string;
            fields: string[];
            techniques?: string[];
            instruments?: string[];
            deliverables: string;
            /** Format: date */
            startDate: string;
            /** Format: date */
            dueDate: string;
            openTo?: ("coauthorship" | "acknowledgement" | "instrument_time" | "skill_exchange" | "paid_work")[];
            /** @enum {string|null} */
            workMode?: "remote" | "samples_by_post" | "on_site" | null;
            country?: string | null;
            /** @description Uploads of PUT /attachments/{id}, or files of the viewer’s other tasks */
            files?: {
                /** Format: uuid */
                id: string;
                isPrivate: boolean;
            }[];
            /** @enum {string} */
            visibility?: "members" | "link" | "invited";
            privateDetails?: string;
            inviteeIds?: string[];
            /**
             * Format: uuid
             * @description The viewer’s task that this one copies. Unless that is still open, it gets this one as its `nextTaskId`.
             */
            sourceTaskId?: string | null;
        };
        UpdateTaskRequest: {
            title?: string;
            /** @enum {string} */
            type?: "instrument_run" | "methods_review" | "statistical_analysis" | "coauthor" | "other";
            objective?: string;
            fields?: string[];
            techniques?: string[];
            instruments?: string[];
            deliverables?: string;
            /** Format: date */
            startDate?: string;
            /** Format: date */
            dueDate?: string;
            openTo?: ("coauthorship" | "acknowledgement" | "instrument_time" | "skill_exchange" | "paid_work")[];
            /** @enum {string|null} */
            workMode?: "remote" | "samples_by_post" | "on_site" | null;
            country?: string | null;
            /** @description Uploads of PUT /attachments/{id}, or files of the viewer’s other tasks */
            files?: {
                /** Format: uuid */
                id: string;
                isPrivate: boolean;
            }[];
            /** @enum {string} */
            visibility?: "members" | "link" | "invited";
            privateDetails?: string;
        };
        TaskAccess: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /**
             * Format: uuid
             * @description For `GET /users/{id}/photos/{photoId}`. It changes with the photo.
             */
            photoId: string | null;
            /** @enum {string|null} */
            careerStage: "phd" | "postdoc" | "early_career" | "lab_head" | "independent" | "other" | null;
            affiliation: string | null;
            emailDomain: string | null;
            ratingAvg: number | null;
            reviewCount: number;
            isInvited: boolean;
            hasDetailGrant: boolean;
        };
        OwnTask: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            owner: components["schemas"]["UserSummary"];
            title: string;
            /** @enum {string} */
            type: "instrument_run" | "methods_review" | "statistical_analysis" | "coauthor" | "other";
            objective: string;
            fields: string[];
            techniques: string[];
            instruments: string[];
            deliverables: string;
            /** Format: date */
            startDate: string;
            /** Format: date */
            dueDate: string;
            openTo: ("coauthorship" | "acknowledgement" | "instrument_time" | "skill_exchange" | "paid_work")[];
            version: number;
            /** @enum {string|null} */
            workMode: "remote" | "samples_by_post" | "on_site" | null;
            country: string | null;
            /** @enum {string} */
            visibility: "members" | "link" | "invited";
            /** @enum {string} */
            status: "open" | "in_progress" | "completed" | "closed";
            /**
             * Format: uuid
             * @description The task that posted this one again, if the viewer can see it.
             */
            nextTaskId: string | null;
            proposalCount: number;
            similarCount: number;
            /** Format: date-time */
            createdAt: string;
            hiddenReason: string | null;
            sharedTags: string[];
            isSaved: boolean;
            hasApplied: boolean;
            similarIdea: {
                active: boolean;
                /** Format: uuid */
                conversationId: string | null;
            };
            viewerProposal: {
                /** Format: uuid */
                id: string;
                /** @enum {string} */
                status: "pending" | "accepted" | "declined" | "withdrawn";
                /** @enum {string|null} */
                declineCause: "owner" | "other_accepted" | "task_closed" | null;
                /** @enum {string|null} */
                collaborationStatus: "active" | "completed" | "cancelled" | null;
                /** @description True if staff closed the collaboration as delivered. */
                isDelivered: boolean;
            } | null;
            allowedActions: ("propose" | "tap" | "ask" | "save" | "report" | "invite" | "edit" | "close" | "repost" | "duplicate" | "delete" | "grant" | "shareByLink")[];
            /** @enum {string} */
            group: "finished" | "in_progress" | "open" | "needs_owner";
            pendingProposalCount: number;
            unansweredQuestionCount: number;
            isOverdue: boolean;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    listSessions: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The latest sign-in first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Session"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    revokeOtherSessions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Only the current session remains */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    revokeSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The session has ended */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    requestEmailChange: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description An email was sent, whether or not the address is taken */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    changeEmail: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailChangeRequest"];
            };
        };
        responses: {
            /** @description The user with the new address */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Me"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    exportAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A JSON file with one property per kind of record, and files in base64 */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The signed-in user */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Me"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account is deleted and its sessions have ended */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description The signed-in user */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Me"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getAttachment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attachment"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    putAttachment: {
        parameters: {
            query: {
                fileName: string;
                mediaType?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description The stored file */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attachment"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteAttachment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file is deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    downloadAttachment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The bytes of the file */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description The code was sent, whether or not the address has an account */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description The session token and its user */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The session has ended */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    blockUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The viewer has blocked the user */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BlockResult"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    unblockUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The viewer has not blocked the user */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listBlockedUsers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Blocked users, newest first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["BlockedUser"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listAmendments: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page, newest first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Amendment"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    proposeAmendment: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewAmendment"];
            };
        };
        responses: {
            /** @description The pending amendment */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Amendment"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    acceptAmendment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The amendment */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Amendment"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    declineAmendment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The amendment */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Amendment"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    withdrawAmendment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The amendment */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Amendment"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createMilestone: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewMilestone"];
            };
        };
        responses: {
            /** @description The milestone */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Milestone"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteMilestone: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The milestone was deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateMilestone: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MilestoneChanges"];
            };
        };
        responses: {
            /** @description The milestone */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Milestone"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    submitReview: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewReview"];
            };
        };
        responses: {
            /** @description The review, released if it was the second */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Review"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateReview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReviewChanges"];
            };
        };
        responses: {
            /** @description The review */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Review"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    replyToReview: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewReviewReply"];
            };
        };
        responses: {
            /** @description The review with its reply */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Review"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listUserReviews: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page, newest first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Review"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listCollaborations: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of collaborations */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["CollaborationSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getCollaboration: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The collaboration */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Collaboration"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    confirmCompletion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ConfirmationRequest"];
            };
        };
        responses: {
            /** @description The collaboration */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Collaboration"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    withdrawConfirmation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The collaboration */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Collaboration"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    cancelCollaboration: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["CancellationRequest"];
            };
        };
        responses: {
            /** @description The collaboration */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Collaboration"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listUserCollaborations: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page, newest first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["PublicCollaboration"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listAttachments: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of files */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Attachment"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    uploadAttachment: {
        parameters: {
            query: {
                fileName: string;
                mediaType?: string;
            };
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description The stored file */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attachment"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listConversations: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                kind?: "direct" | "collaboration" | "similar_idea";
                q?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of conversations */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Conversation"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    openConversation: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OpenConversationRequest"];
            };
        };
        responses: {
            /** @description The new or existing conversation */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Conversation"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    countUnreadMessages: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The total */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        unreadCount: number;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getConversation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The conversation */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Conversation"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listMessages: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                afterSequence?: number | null;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of messages */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Message"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getFeed: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of ranked tasks */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["FeedTask"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getLiveness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The process is running */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The server can take requests */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getIdempotencyKeyStatus: {
        parameters: {
            query: {
                key: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The status of the key */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IdempotencyKeyStatus"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getAudience: {
        parameters: {
            query?: {
                fields?: string[];
                techniques?: string[];
                instruments?: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The count */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Audience"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listSuggestedResearchers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The highest score first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["SuggestedResearcher"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listSuggestedOfferings: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The best match first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["SuggestedOffering"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    inviteResearcher: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    userId: string;
                };
            };
        };
        responses: {
            /** @description The new or the earlier invitation */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invitation"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listInvitableTasks: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The newest first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["InvitableTask"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    escalateCollaboration: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StatementInput"];
            };
        };
        responses: {
            /** @description The open report */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    giveStatement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StatementInput"];
            };
        };
        responses: {
            /** @description The collaboration */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Collaboration"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getModerationOverview: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The figures, and a page of the waiting tasks, oldest first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["WaitingTask"][];
                        nextCursor: string | null;
                        tasks: components["schemas"]["TaskStatistics"];
                        /** @description The last 8 weeks, oldest first */
                        signUps: components["schemas"]["SignUpWeek"][];
                        invitedOnlyWaitingCount: number;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listAlertCandidates: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The best matches first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["AlertCandidate"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    sendStaffAlerts: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AlertInput"];
            };
        };
        responses: {
            /** @description How many were alerted */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertResult"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listCustomTags: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                q?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The most used first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["CustomTag"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    mergeCustomTag: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                id: number;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TagChangeInput"];
            };
        };
        responses: {
            /** @description The tag is merged */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    renameCustomTag: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                id: number;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TagChangeInput"];
            };
        };
        responses: {
            /** @description The tag is renamed */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    removeCustomTag: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                id: number;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TagRemovalInput"];
            };
        };
        responses: {
            /** @description The tag is removed */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    requestProfileReview: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Staff have an open case */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createReport: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportInput"];
            };
        };
        responses: {
            /** @description The open report */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listModerationCases: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                status?: "open" | "resolved";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The cases that do not involve the viewer */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ModerationCaseSummary"][];
                        nextCursor: string | null;
                        /** @description The open cases that need another moderator */
                        withheldCount: number;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getModerationCase: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                targetType: components["schemas"]["ReportTargetType"];
                targetId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The case */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ModerationCase"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    resolveReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ResolutionInput"];
            };
        };
        responses: {
            /** @description The resolved case */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ModerationCase"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    actDirectly: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DirectActionInput"];
            };
        };
        responses: {
            /** @description The resolved case */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ModerationCase"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    reverseResolution: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReversalInput"];
            };
        };
        responses: {
            /** @description The case */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ModerationCase"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    downloadReportedAttachment: {
        parameters: {
            query?: {
                /** @description The index in the snapshot’s `files` */
                fileIndex?: number | null;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The bytes of the file */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listAuditLog: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The actions on cases that do not involve the viewer */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["AuditEntry"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    followUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The viewer follows the user */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    unfollowUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The viewer does not follow the user */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listFollowers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Followers, newest first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Follow"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listFollowing: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Followed users, newest first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Follow"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listConnections: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                filter?: "accepted" | "incoming" | "outgoing";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Connections, newest first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Connection"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    requestConnection: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ConnectionRequest"];
            };
        };
        responses: {
            /** @description Accepted if the requests crossed */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Connection"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getNetworkCounts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The counts */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NetworkCounts"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    acceptConnection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The connection */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Connection"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    declineConnection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The request is no longer incoming */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    withdrawConnection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The request is no longer outgoing */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    removeConnection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The users are not connected */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listNotifications: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of the list */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Notification"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    countUnreadNotifications: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The count */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadNotificationCount"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    markNotificationsRead: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadNotificationsInput"];
            };
        };
        responses: {
            /** @description They are read */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    markNotificationRead: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description It is read */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getNotificationPreferences: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The preferences */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPreferences"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateNotificationPreferences: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotificationPreferenceChanges"];
            };
        };
        responses: {
            /** @description The changed preferences */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPreferences"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listUserOfferings: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every offering, the oldest first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Offering"][];
                        nextCursor: string | null;
                        canAdd: boolean;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getOffering: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The offering */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offering"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createOffering: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OfferingInput"];
            };
        };
        responses: {
            /** @description The offering */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offering"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteOffering: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The viewer has no such offering */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateOffering: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OfferingUpdate"];
            };
        };
        responses: {
            /** @description The offering */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offering"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    setProfilePhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description The signed-in user */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Me"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteProfilePhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The signed-in user */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Me"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    downloadProfilePhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                photoId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The resized photo */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/webp": string;
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The profile */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listTaskProposals: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                status?: "pending" | "accepted" | "declined" | "withdrawn";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Newest first, without withdrawn ones */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Proposal"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    sendProposal: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewProposal"];
            };
        };
        responses: {
            /** @description The pending proposal */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Proposal"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listOwnProposals: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                status?: "pending" | "accepted" | "declined" | "withdrawn";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Newest first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Proposal"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getProposal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The proposal */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Proposal"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    editProposal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProposalChanges"];
            };
        };
        responses: {
            /** @description The edited proposal */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Proposal"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    acceptProposal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AcceptRequest"];
            };
        };
        responses: {
            /** @description The collaboration */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Acceptance"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    declineProposal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The declined proposal */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Proposal"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    withdrawProposal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The withdrawn proposal */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Proposal"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    parsePublications: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description The entries that were read and skipped */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportPreview"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    importPublications: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PublicationImport"];
            };
        };
        responses: {
            /** @description How many were added and left out */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listPublications: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Publications, the latest year first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Publication"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createPublication: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PublicationInput"];
            };
        };
        responses: {
            /** @description The publication */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Publication"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getPublication: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The publication */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Publication"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deletePublication: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The viewer has no such publication */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updatePublication: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PublicationUpdate"];
            };
        };
        responses: {
            /** @description The publication */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Publication"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    suggestProfileTags: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description By kind, the most frequent first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["PublicationTag"][];
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listQuestions: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                status?: "unanswered";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Newest first. Only its asker and the owner see an unanswered one. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Question"][];
                        nextCursor: string | null;
                        canAsk: boolean;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    askQuestion: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewQuestion"];
            };
        };
        responses: {
            /** @description The unanswered question */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Question"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    answerQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewAnswer"];
            };
        };
        responses: {
            /** @description The answered question */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Question"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The question is deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    search: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                scope?: components["schemas"]["SearchScope"];
                q?: string;
                field?: string;
                method?: string;
                instrument?: string;
                following?: "true" | "false";
                type?: "instrument_run" | "methods_review" | "statistical_analysis" | "coauthor" | "other";
                /** @description The latest due date, inclusive */
                dueBefore?: string;
                openTo?: "coauthorship" | "acknowledgement" | "instrument_time" | "skill_exchange" | "paid_work";
                workMode?: "remote" | "samples_by_post" | "on_site";
                country?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The best matches first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: ((components["schemas"]["TaskSummary"] & {
                            isPartialMatch: boolean;
                        }) | (components["schemas"]["ResearcherSummary"] & {
                            isPartialMatch: boolean;
                        }) | (components["schemas"]["Offering"] & {
                            isPartialMatch: boolean;
                        }))[];
                        nextCursor: string | null;
                        isCorrected: boolean;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    setSimilarIdea: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    active: boolean;
                };
            };
        };
        responses: {
            /** @description The state after the request */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SimilarIdeaState"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listTags: {
        parameters: {
            query: {
                cursor?: string;
                limit?: number;
                kind: components["schemas"]["TagKind"];
                q?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The best matches first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Tag"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    suggestTags: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TagSuggestionRequest"];
            };
        };
        responses: {
            /** @description At most 12, the most telling first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["TagReference"][];
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listCommonTags: {
        parameters: {
            query?: {
                fields?: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description By kind, the most common first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["TagReference"][];
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    publishTask: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateTaskRequest"];
            };
        };
        responses: {
            /** @description The open task */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The task */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The task is deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateTaskRequest"];
            };
        };
        responses: {
            /** @description The edited task */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    closeTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The closed task */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listTaskAccess: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of researchers */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["TaskAccess"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    grantDetails: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user has a grant */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    revokeDetails: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user has no grant */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listOwnTasks: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of tasks */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["OwnTask"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listUserTasks: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of tasks, newest first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["TaskSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listSavedTasks: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of tasks, last saved first */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["TaskSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    saveTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The task is saved */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    unsaveTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The task is not saved */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    downloadThumbnail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The centre of the image */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/webp": string;
                };
            };
            /** @description A refusal or failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
}
