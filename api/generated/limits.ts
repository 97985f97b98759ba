// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const limits = {
  "SendMessageFrame": {
    "type": {
      "values": [
        "message.send"
      ]
    },
    "body": {
      "minLength": 0,
      "maxLength": 4000
    }
  },
  "Message": {
    "sequence": {
      "minimum": 0,
      "maximum": 2147483647
    },
    "status": {
      "values": [
        "visible",
        "hidden",
        "deleted"
      ]
    }
  },
  "Attachment": {
    "byteCount": {
      "minimum": 1,
      "maximum": 10485760
    }
  },
  "Error": {
    "code": {
      "values": [
        "malformed_request",
        "unauthenticated",
        "forbidden",
        "account_suspended",
        "profile_incomplete",
        "profile_hidden",
        "not_found",
        "conflict",
        "task_not_open",
        "stale_version",
        "idempotency_key_reused",
        "payload_too_large",
        "unsupported_media_type",
        "invalid_input",
        "rate_limited",
        "internal_error",
        "unavailable"
      ]
    }
  },
  "Conversation": {
    "kind": {
      "values": [
        "direct",
        "collaboration",
        "similar_idea"
      ]
    },
    "collaborationStatus": {
      "values": [
        "active",
        "completed",
        "cancelled"
      ]
    },
    "lastReadSequence": {
      "minimum": 0,
      "maximum": 2147483647
    },
    "otherLastReadSequence": {
      "minimum": 0,
      "maximum": 2147483647
    },
    "readOnlyReason": {
      "values": [
        "account_deleted",
        "blocked",
        "profile_hidden",
        "unavailable",
        "not_connected",
        "proposal_ended"
      ]
    }
  },
  "Participant": {
    "careerStage": {
      "values": [
        "phd",
        "postdoc",
        "early_career",
        "lab_head",
        "independent",
        "other"
      ]
    }
  },
  "Notification": {
    "type": {
      "values": [
        "proposal_received",
        "proposal_edited",
        "proposal_accepted",
        "proposal_declined",
        "task_edited",
        "task_closed",
        "task_reopened",
        "proposal_on_hold",
        "task_deleted",
        "task_republished",
        "details_shared",
        "task_overdue",
        "task_expired",
        "invitation",
        "task_match",
        "question_asked",
        "question_answered",
        "message",
        "similar_idea_match",
        "confirmation_needed",
        "collaboration_completed",
        "collaboration_cancelled",
        "amendment_proposed",
        "amendment_accepted",
        "amendment_declined",
        "collaboration_escalated",
        "collaboration_delivered",
        "escalation_dismissed",
        "partner_suspended",
        "partner_reinstated",
        "review_due",
        "review_released",
        "review_replied",
        "connection_request",
        "connection_accepted",
        "report_received",
        "report_actioned",
        "report_dismissed",
        "content_hidden",
        "photo_removed",
        "content_restored"
      ]
    },
    "category": {
      "values": [
        "proposals",
        "tasks",
        "matching_tasks",
        "messages",
        "similar_ideas",
        "collaborations",
        "reviews",
        "network",
        "moderation"
      ]
    }
  },
  "CodeRequest": {
    "email": {
      "maxLength": 254
    }
  },
  "Me": {
    "careerStage": {
      "values": [
        "phd",
        "postdoc",
        "early_career",
        "lab_head",
        "independent",
        "other"
      ]
    }
  },
  "EmailChangeRequest": {
    "email": {
      "maxLength": 254
    }
  },
  "SignInRequest": {
    "email": {
      "maxLength": 254
    },
    "deviceName": {
      "minLength": 0,
      "maxLength": 200
    }
  },
  "Amendment": {
    "status": {
      "values": [
        "pending",
        "accepted",
        "declined",
        "withdrawn",
        "lapsed"
      ]
    },
    "contributionRoles": {
      "maxItems": 14,
      "items": {
        "values": [
          "conceptualization",
          "data_curation",
          "formal_analysis",
          "funding_acquisition",
          "investigation",
          "methodology",
          "project_administration",
          "resources",
          "software",
          "supervision",
          "validation",
          "visualization",
          "writing_original_draft",
          "writing_review_editing"
        ]
      }
    },
    "allowedActions": {
      "items": {
        "values": [
          "accept",
          "decline",
          "withdraw",
          "report"
        ]
      }
    }
  },
  "Agreement": {
    "contributionRoles": {
      "maxItems": 14,
      "items": {
        "values": [
          "conceptualization",
          "data_curation",
          "formal_analysis",
          "funding_acquisition",
          "investigation",
          "methodology",
          "project_administration",
          "resources",
          "software",
          "supervision",
          "validation",
          "visualization",
          "writing_original_draft",
          "writing_review_editing"
        ]
      }
    }
  },
  "NewAmendment": {
    "terms": {
      "minLength": 0,
      "maxLength": 1000
    },
    "deliverables": {
      "minLength": 1,
      "maxLength": 4000
    },
    "contributionRoles": {
      "maxItems": 14,
      "items": {
        "values": [
          "conceptualization",
          "data_curation",
          "formal_analysis",
          "funding_acquisition",
          "investigation",
          "methodology",
          "project_administration",
          "resources",
          "software",
          "supervision",
          "validation",
          "visualization",
          "writing_original_draft",
          "writing_review_editing"
        ]
      }
    },
    "note": {
      "minLength": 0,
      "maxLength": 500
    }
  },
  "NewMilestone": {
    "title": {
      "minLength": 1,
      "maxLength": 120
    },
    "position": {
      "minimum": 0,
      "maximum": 1000000
    }
  },
  "MilestoneChanges": {
    "title": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "Review": {
    "allowedActions": {
      "items": {
        "values": [
          "reply"
        ]
      }
    }
  },
  "NewReview": {
    "rating": {
      "minimum": 1,
      "maximum": 5
    },
    "comment": {
      "minLength": 20,
      "maxLength": 1000
    }
  },
  "ReviewChanges": {
    "rating": {
      "minimum": 1,
      "maximum": 5
    },
    "comment": {
      "minLength": 20,
      "maxLength": 1000
    }
  },
  "NewReviewReply": {
    "body": {
      "minLength": 1,
      "maxLength": 1000
    }
  },
  "CollaborationSummary": {
    "taskType": {
      "values": [
        "instrument_run",
        "methods_review",
        "statistical_analysis",
        "coauthor",
        "other"
      ]
    },
    "status": {
      "values": [
        "active",
        "completed",
        "cancelled"
      ]
    },
    "viewerRole": {
      "values": [
        "owner",
        "collaborator"
      ]
    },
    "nextAction": {
      "values": [
        "confirm",
        "give_statement",
        "answer_amendment",
        "review"
      ]
    },
    "allowedActions": {
      "items": {
        "values": [
          "edit_milestones",
          "tick_milestones",
          "confirm",
          "withdraw_confirmation",
          "cancel",
          "review",
          "edit_review",
          "amend",
          "escalate",
          "give_statement"
        ]
      }
    }
  },
  "Collaboration": {
    "taskType": {
      "values": [
        "instrument_run",
        "methods_review",
        "statistical_analysis",
        "coauthor",
        "other"
      ]
    },
    "status": {
      "values": [
        "active",
        "completed",
        "cancelled"
      ]
    },
    "viewerRole": {
      "values": [
        "owner",
        "collaborator"
      ]
    },
    "nextAction": {
      "values": [
        "confirm",
        "give_statement",
        "answer_amendment",
        "review"
      ]
    },
    "allowedActions": {
      "items": {
        "values": [
          "edit_milestones",
          "tick_milestones",
          "confirm",
          "withdraw_confirmation",
          "cancel",
          "review",
          "edit_review",
          "amend",
          "escalate",
          "give_statement"
        ]
      }
    },
    "contributionRoles": {
      "maxItems": 14,
      "items": {
        "values": [
          "conceptualization",
          "data_curation",
          "formal_analysis",
          "funding_acquisition",
          "investigation",
          "methodology",
          "project_administration",
          "resources",
          "software",
          "supervision",
          "validation",
          "visualization",
          "writing_original_draft",
          "writing_review_editing"
        ]
      }
    },
    "milestones": {
      "maxItems": 100
    },
    "partnerReviewStatus": {
      "values": [
        "none",
        "submitted",
        "released",
        "removed"
      ]
    }
  },
  "Escalation": {
    "status": {
      "values": [
        "open",
        "dismissed",
        "delivered"
      ]
    }
  },
  "CancellationRequest": {
    "reason": {
      "minLength": 0,
      "maxLength": 500
    }
  },
  "PublicCollaboration": {
    "taskType": {
      "values": [
        "instrument_run",
        "methods_review",
        "statistical_analysis",
        "coauthor",
        "other"
      ]
    },
    "role": {
      "values": [
        "owner",
        "collaborator"
      ]
    }
  },
  "FeedTask": {
    "type": {
      "values": [
        "instrument_run",
        "methods_review",
        "statistical_analysis",
        "coauthor",
        "other"
      ]
    },
    "openTo": {
      "items": {
        "values": [
          "coauthorship",
          "acknowledgement",
          "instrument_time",
          "skill_exchange",
          "paid_work"
        ]
      }
    },
    "workMode": {
      "values": [
        "remote",
        "samples_by_post",
        "on_site"
      ]
    },
    "visibility": {
      "values": [
        "members",
        "link",
        "invited"
      ]
    },
    "status": {
      "values": [
        "open",
        "in_progress",
        "completed",
        "closed"
      ]
    },
    "allowedActions": {
      "items": {
        "values": [
          "propose",
          "tap",
          "ask",
          "save",
          "report",
          "invite",
          "edit",
          "close",
          "repost",
          "duplicate",
          "delete",
          "grant",
          "shareByLink"
        ]
      }
    }
  },
  "UserSummary": {
    "careerStage": {
      "values": [
        "phd",
        "postdoc",
        "early_career",
        "lab_head",
        "independent",
        "other"
      ]
    }
  },
  "SuggestedResearcher": {
    "careerStage": {
      "values": [
        "phd",
        "postdoc",
        "early_career",
        "lab_head",
        "independent",
        "other"
      ]
    },
    "invitationState": {
      "values": [
        "invitable",
        "invited",
        "applied"
      ]
    }
  },
  "SuggestedOffering": {
    "workMode": {
      "values": [
        "remote",
        "samples_by_post",
        "on_site"
      ]
    },
    "allowedActions": {
      "items": {
        "values": [
          "request",
          "report",
          "edit",
          "delete"
        ]
      }
    },
    "invitationState": {
      "values": [
        "invitable",
        "invited",
        "applied"
      ]
    }
  },
  "InvitableTask": {
    "invitationState": {
      "values": [
        "invitable",
        "invited",
        "applied"
      ]
    }
  },
  "Report": {
    "targetType": {
      "values": [
        "task",
        "user",
        "message",
        "proposal",
        "review",
        "question",
        "amendment",
        "review_reply",
        "collaboration",
        "offering",
        "answer"
      ]
    },
    "reason": {
      "values": [
        "spam",
        "harassment",
        "impersonation",
        "authorship_for_sale",
        "personal_data",
        "false_or_retaliatory",
        "other",
        "unconfirmed_delivery",
        "found_by_staff",
        "profile_corrected"
      ]
    },
    "status": {
      "values": [
        "open",
        "resolved"
      ]
    }
  },
  "StatementInput": {
    "details": {
      "minLength": 1,
      "maxLength": 2000
    }
  },
  "AlertCandidate": {
    "careerStage": {
      "values": [
        "phd",
        "postdoc",
        "early_career",
        "lab_head",
        "independent",
        "other"
      ]
    },
    "alertState": {
      "values": [
        "alertable",
        "alerted",
        "unavailable"
      ]
    }
  },
  "AlertInput": {
    "userIds": {
      "minItems": 1,
      "maxItems": 50
    }
  },
  "CustomTag": {
    "kind": {
      "values": [
        "field",
        "method",
        "instrument"
      ]
    }
  },
  "TagChangeInput": {
    "label": {
      "minLength": 1,
      "maxLength": 80
    },
    "reason": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "TagRemovalInput": {
    "reason": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "ReportInput": {
    "targetType": {
      "values": [
        "task",
        "user",
        "message",
        "proposal",
        "review",
        "question",
        "amendment",
        "review_reply",
        "offering",
        "answer"
      ]
    },
    "reason": {
      "values": [
        "spam",
        "harassment",
        "impersonation",
        "authorship_for_sale",
        "personal_data",
        "false_or_retaliatory",
        "other"
      ]
    },
    "details": {
      "minLength": 0,
      "maxLength": 1000
    }
  },
  "ModerationCaseSummary": {
    "targetType": {
      "values": [
        "task",
        "user",
        "message",
        "proposal",
        "review",
        "question",
        "amendment",
        "review_reply",
        "collaboration",
        "offering",
        "answer"
      ]
    },
    "status": {
      "values": [
        "open",
        "resolved"
      ]
    },
    "reasons": {
      "items": {
        "values": [
          "spam",
          "harassment",
          "impersonation",
          "authorship_for_sale",
          "personal_data",
          "false_or_retaliatory",
          "other",
          "unconfirmed_delivery",
          "found_by_staff",
          "profile_corrected"
        ]
      }
    },
    "latestAction": {
      "values": [
        "dismiss",
        "hide",
        "restore",
        "suspend",
        "reinstate",
        "close_as_delivered",
        "remove_photo"
      ]
    }
  },
  "ModerationCase": {
    "targetType": {
      "values": [
        "task",
        "user",
        "message",
        "proposal",
        "review",
        "question",
        "amendment",
        "review_reply",
        "collaboration",
        "offering",
        "answer"
      ]
    },
    "status": {
      "values": [
        "open",
        "resolved"
      ]
    },
    "reasons": {
      "items": {
        "values": [
          "spam",
          "harassment",
          "impersonation",
          "authorship_for_sale",
          "personal_data",
          "false_or_retaliatory",
          "other",
          "unconfirmed_delivery",
          "found_by_staff",
          "profile_corrected"
        ]
      }
    },
    "latestAction": {
      "values": [
        "dismiss",
        "hide",
        "restore",
        "suspend",
        "reinstate",
        "close_as_delivered",
        "remove_photo"
      ]
    },
    "allowedActions": {
      "items": {
        "values": [
          "dismiss",
          "hide",
          "restore",
          "suspend",
          "reinstate",
          "close_as_delivered",
          "remove_photo"
        ]
      }
    }
  },
  "CaseReport": {
    "reason": {
      "values": [
        "spam",
        "harassment",
        "impersonation",
        "authorship_for_sale",
        "personal_data",
        "false_or_retaliatory",
        "other",
        "unconfirmed_delivery",
        "found_by_staff",
        "profile_corrected"
      ]
    },
    "status": {
      "values": [
        "open",
        "resolved"
      ]
    }
  },
  "AuditEntry": {
    "targetType": {
      "values": [
        "task",
        "user",
        "message",
        "proposal",
        "review",
        "question",
        "amendment",
        "review_reply",
        "collaboration",
        "offering",
        "answer"
      ]
    },
    "action": {
      "values": [
        "dismiss",
        "hide",
        "restore",
        "suspend",
        "reinstate",
        "close_as_delivered",
        "merge_tag",
        "rename_tag",
        "remove_tag",
        "remove_photo"
      ]
    }
  },
  "ResolutionInput": {
    "action": {
      "values": [
        "dismiss",
        "hide",
        "remove_photo",
        "suspend",
        "close_as_delivered"
      ]
    },
    "reason": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "DirectActionInput": {
    "targetType": {
      "values": [
        "task",
        "user",
        "message",
        "proposal",
        "review",
        "question",
        "amendment",
        "review_reply",
        "offering",
        "answer"
      ]
    },
    "action": {
      "values": [
        "hide",
        "remove_photo",
        "suspend"
      ]
    },
    "reason": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "ReversalInput": {
    "action": {
      "values": [
        "restore",
        "reinstate"
      ]
    },
    "reason": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "Connection": {
    "status": {
      "values": [
        "pending",
        "accepted"
      ]
    },
    "allowedActions": {
      "items": {
        "values": [
          "accept",
          "decline",
          "withdraw",
          "remove"
        ]
      }
    }
  },
  "NotificationPreferences": {
    "openTo": {
      "items": {
        "values": [
          "coauthorship",
          "acknowledgement",
          "instrument_time",
          "skill_exchange",
          "paid_work"
        ]
      }
    }
  },
  "NotificationPreferenceChanges": {
    "categories": {
      "maxItems": 9
    },
    "offers": {
      "maxItems": 5
    }
  },
  "Offering": {
    "workMode": {
      "values": [
        "remote",
        "samples_by_post",
        "on_site"
      ]
    },
    "allowedActions": {
      "items": {
        "values": [
          "request",
          "report",
          "edit",
          "delete"
        ]
      }
    }
  },
  "OfferingInput": {
    "title": {
      "minLength": 5,
      "maxLength": 120
    },
    "description": {
      "minLength": 1,
      "maxLength": 1000
    },
    "fields": {
      "minItems": 1,
      "maxItems": 5,
      "items": {
        "minLength": 1,
        "maxLength": 80
      }
    },
    "methods": {
      "maxItems": 10,
      "items": {
        "minLength": 1,
        "maxLength": 80
      }
    },
    "instruments": {
      "maxItems": 10,
      "items": {
        "minLength": 1,
        "maxLength": 80
      }
    },
    "workMode": {
      "values": [
        "remote",
        "samples_by_post",
        "on_site"
      ]
    }
  },
  "OfferingUpdate": {
    "title": {
      "minLength": 5,
      "maxLength": 120
    },
    "description": {
      "minLength": 1,
      "maxLength": 1000
    },
    "fields": {
      "minItems": 1,
      "maxItems": 5,
      "items": {
        "minLength": 1,
        "maxLength": 80
      }
    },
    "methods": {
      "maxItems": 10,
      "items": {
        "minLength": 1,
        "maxLength": 80
      }
    },
    "instruments": {
      "maxItems": 10,
      "items": {
        "minLength": 1,
        "maxLength": 80
      }
    },
    "workMode": {
      "values": [
        "remote",
        "samples_by_post",
        "on_site"
      ]
    }
  },
  "ProfileUpdate": {
    "displayName": {
      "minLength": 2,
      "maxLength": 60
    },
    "careerStage": {
      "values": [
        "phd",
        "postdoc",
        "early_career",
        "lab_head",
        "independent",
        "other"
      ]
    },
    "affiliation": {
      "minLength": 0,
      "maxLength": 160
    },
    "bio": {
      "minLength": 0,
      "maxLength": 1000
    },
    "orcid": {
      "maxLength": 500
    },
    "fields": {
      "minItems": 1,
      "maxItems": 10,
      "items": {
        "minLength": 1,
        "maxLength": 80
      }
    },
    "methods": {
      "maxItems": 30,
      "items": {
        "minLength": 1,
        "maxLength": 80
      }
    },
    "instruments": {
      "maxItems": 30,
      "items": {
        "minLength": 1,
        "maxLength": 80
      }
    },
    "skills": {
      "maxItems": 30,
      "items": {
        "minLength": 1,
        "maxLength": 80
      }
    },
    "capabilities": {
      "maxItems": 30,
      "items": {
        "minLength": 1,
        "maxLength": 80
      }
    },
    "education": {
      "maxItems": 20
    }
  },
  "EducationInput": {
    "degree": {
      "minLength": 1,
      "maxLength": 120
    },
    "institution": {
      "minLength": 1,
      "maxLength": 160
    },
    "startYear": {
      "minimum": 1900,
      "maximum": 2100
    },
    "endYear": {
      "minimum": 1900,
      "maximum": 2100
    }
  },
  "Profile": {
    "careerStage": {
      "values": [
        "phd",
        "postdoc",
        "early_career",
        "lab_head",
        "independent",
        "other"
      ]
    },
    "allowedActions": {
      "items": {
        "values": [
          "edit",
          "follow",
          "unfollow",
          "connect",
          "message",
          "invite",
          "report",
          "block"
        ]
      }
    }
  },
  "ConnectionState": {
    "status": {
      "values": [
        "pending",
        "accepted"
      ]
    },
    "allowedActions": {
      "items": {
        "values": [
          "accept",
          "decline",
          "withdraw",
          "remove"
        ]
      }
    }
  },
  "Proposal": {
    "contributionRoles": {
      "maxItems": 14,
      "items": {
        "values": [
          "conceptualization",
          "data_curation",
          "formal_analysis",
          "funding_acquisition",
          "investigation",
          "methodology",
          "project_administration",
          "resources",
          "software",
          "supervision",
          "validation",
          "visualization",
          "writing_original_draft",
          "writing_review_editing"
        ]
      }
    },
    "status": {
      "values": [
        "pending",
        "accepted",
        "declined",
        "withdrawn"
      ]
    },
    "declineCause": {
      "values": [
        "owner",
        "other_accepted",
        "task_closed"
      ]
    },
    "collaborationStatus": {
      "values": [
        "active",
        "completed",
        "cancelled"
      ]
    },
    "allowedActions": {
      "items": {
        "values": [
          "accept",
          "decline",
          "edit",
          "withdraw",
          "resend",
          "message",
          "report"
        ]
      }
    }
  },
  "NewProposal": {
    "approach": {
      "minLength": 50,
      "maxLength": 3000
    },
    "terms": {
      "minLength": 0,
      "maxLength": 1000
    },
    "contributionRoles": {
      "maxItems": 14,
      "items": {
        "values": [
          "conceptualization",
          "data_curation",
          "formal_analysis",
          "funding_acquisition",
          "investigation",
          "methodology",
          "project_administration",
          "resources",
          "software",
          "supervision",
          "validation",
          "visualization",
          "writing_original_draft",
          "writing_review_editing"
        ]
      }
    },
    "fileIds": {
      "maxItems": 3
    },
    "taskVersion": {
      "minimum": 1,
      "maximum": 2147483647
    }
  },
  "ProposalChanges": {
    "approach": {
      "minLength": 50,
      "maxLength": 3000
    },
    "terms": {
      "minLength": 0,
      "maxLength": 1000
    },
    "contributionRoles": {
      "maxItems": 14,
      "items": {
        "values": [
          "conceptualization",
          "data_curation",
          "formal_analysis",
          "funding_acquisition",
          "investigation",
          "methodology",
          "project_administration",
          "resources",
          "software",
          "supervision",
          "validation",
          "visualization",
          "writing_original_draft",
          "writing_review_editing"
        ]
      }
    },
    "fileIds": {
      "maxItems": 3
    },
    "taskVersion": {
      "minimum": 1,
      "maximum": 2147483647
    }
  },
  "Acceptance": {
    "taskType": {
      "values": [
        "instrument_run",
        "methods_review",
        "statistical_analysis",
        "coauthor",
        "other"
      ]
    },
    "status": {
      "values": [
        "active",
        "completed",
        "cancelled"
      ]
    },
    "viewerRole": {
      "values": [
        "owner",
        "collaborator"
      ]
    },
    "nextAction": {
      "values": [
        "confirm",
        "give_statement",
        "answer_amendment",
        "review"
      ]
    },
    "allowedActions": {
      "items": {
        "values": [
          "edit_milestones",
          "tick_milestones",
          "confirm",
          "withdraw_confirmation",
          "cancel",
          "review",
          "edit_review",
          "amend",
          "escalate",
          "give_statement"
        ]
      }
    },
    "contributionRoles": {
      "maxItems": 14,
      "items": {
        "values": [
          "conceptualization",
          "data_curation",
          "formal_analysis",
          "funding_acquisition",
          "investigation",
          "methodology",
          "project_administration",
          "resources",
          "software",
          "supervision",
          "validation",
          "visualization",
          "writing_original_draft",
          "writing_review_editing"
        ]
      }
    },
    "milestones": {
      "maxItems": 100
    },
    "partnerReviewStatus": {
      "values": [
        "none",
        "submitted",
        "released",
        "removed"
      ]
    }
  },
  "AcceptRequest": {
    "version": {
      "minimum": 1,
      "maximum": 2147483647
    }
  },
  "ParsedPublication": {
    "duplicateIn": {
      "values": [
        "profile",
        "file"
      ]
    }
  },
  "PublicationImport": {
    "items": {
      "maxItems": 2000
    }
  },
  "ImportedPublication": {
    "title": {
      "minLength": 1,
      "maxLength": 1000
    },
    "venue": {
      "minLength": 0,
      "maxLength": 500
    },
    "year": {
      "minimum": 1000,
      "maximum": 2100
    },
    "doi": {
      "minLength": 0,
      "maxLength": 2000
    },
    "url": {
      "minLength": 0,
      "maxLength": 2000
    },
    "keywords": {
      "maxItems": 30,
      "items": {
        "minLength": 0,
        "maxLength": 100
      }
    }
  },
  "PublicationInput": {
    "title": {
      "minLength": 1,
      "maxLength": 1000
    },
    "venue": {
      "minLength": 0,
      "maxLength": 500
    },
    "year": {
      "minimum": 1000,
      "maximum": 2100
    },
    "doi": {
      "minLength": 0,
      "maxLength": 2000
    },
    "url": {
      "minLength": 0,
      "maxLength": 2000
    }
  },
  "PublicationUpdate": {
    "title": {
      "minLength": 1,
      "maxLength": 1000
    },
    "venue": {
      "minLength": 0,
      "maxLength": 500
    },
    "year": {
      "minimum": 1000,
      "maximum": 2100
    },
    "doi": {
      "minLength": 0,
      "maxLength": 2000
    },
    "url": {
      "minLength": 0,
      "maxLength": 2000
    }
  },
  "PublicationTag": {
    "kind": {
      "values": [
        "field",
        "method",
        "instrument"
      ]
    }
  },
  "Question": {
    "allowedActions": {
      "items": {
        "values": [
          "answer",
          "delete",
          "report",
          "report_answer"
        ]
      }
    }
  },
  "NewQuestion": {
    "body": {
      "minLength": 5,
      "maxLength": 300
    }
  },
  "NewAnswer": {
    "answer": {
      "minLength": 1,
      "maxLength": 1000
    }
  },
  "TaskSummary": {
    "type": {
      "values": [
        "instrument_run",
        "methods_review",
        "statistical_analysis",
        "coauthor",
        "other"
      ]
    },
    "openTo": {
      "items": {
        "values": [
          "coauthorship",
          "acknowledgement",
          "instrument_time",
          "skill_exchange",
          "paid_work"
        ]
      }
    },
    "workMode": {
      "values": [
        "remote",
        "samples_by_post",
        "on_site"
      ]
    },
    "visibility": {
      "values": [
        "members",
        "link",
        "invited"
      ]
    },
    "status": {
      "values": [
        "open",
        "in_progress",
        "completed",
        "closed"
      ]
    },
    "allowedActions": {
      "items": {
        "values": [
          "propose",
          "tap",
          "ask",
          "save",
          "report",
          "invite",
          "edit",
          "close",
          "repost",
          "duplicate",
          "delete",
          "grant",
          "shareByLink"
        ]
      }
    }
  },
  "ResearcherSummary": {
    "careerStage": {
      "values": [
        "phd",
        "postdoc",
        "early_career",
        "lab_head",
        "independent",
        "other"
      ]
    }
  },
  "TagReference": {
    "kind": {
      "values": [
        "field",
        "method",
        "instrument"
      ]
    }
  },
  "TagSuggestionRequest": {
    "text": {
      "minLength": 0,
      "maxLength": 10000
    }
  },
  "Task": {
    "type": {
      "values": [
        "instrument_run",
        "methods_review",
        "statistical_analysis",
        "coauthor",
        "other"
      ]
    },
    "openTo": {
      "items": {
        "values": [
          "coauthorship",
          "acknowledgement",
          "instrument_time",
          "skill_exchange",
          "paid_work"
        ]
      }
    },
    "workMode": {
      "values": [
        "remote",
        "samples_by_post",
        "on_site"
      ]
    },
    "visibility": {
      "values": [
        "members",
        "link",
        "invited"
      ]
    },
    "status": {
      "values": [
        "open",
        "in_progress",
        "completed",
        "closed"
      ]
    },
    "allowedActions": {
      "items": {
        "values": [
          "propose",
          "tap",
          "ask",
          "save",
          "report",
          "invite",
          "edit",
          "close",
          "repost",
          "duplicate",
          "delete",
          "grant",
          "shareByLink"
        ]
      }
    }
  },
  "TaskFile": {
    "byteCount": {
      "minimum": 1,
      "maximum": 10485760
    }
  },
  "CreateTaskRequest": {
    "title": {
      "minLength": 5,
      "maxLength": 120
    },
    "type": {
      "values": [
        "instrument_run",
        "methods_review",
        "statistical_analysis",
        "coauthor",
        "other"
      ]
    },
    "objective": {
      "minLength": 1,
      "maxLength": 4000
    },
    "fields": {
      "minItems": 1,
      "maxItems": 5,
      "items": {
        "minLength": 1,
        "maxLength": 80
      }
    },
    "techniques": {
      "maxItems": 10,
      "items": {
        "minLength": 1,
        "maxLength": 80
      }
    },
    "instruments": {
      "maxItems": 10,
      "items": {
        "minLength": 1,
        "maxLength": 80
      }
    },
    "deliverables": {
      "minLength": 1,
      "maxLength": 4000
    },
    "openTo": {
      "maxItems": 5,
      "items": {
        "values": [
          "coauthorship",
          "acknowledgement",
          "instrument_time",
          "skill_exchange",
          "paid_work"
        ]
      }
    },
    "workMode": {
      "values": [
        "remote",
        "samples_by_post",
        "on_site"
      ]
    },
    "files": {
      "maxItems": 5
    },
    "visibility": {
      "values": [
        "members",
        "link",
        "invited"
      ]
    },
    "privateDetails": {
      "minLength": 0,
      "maxLength": 4000
    },
    "inviteeIds": {
      "maxItems": 50
    }
  },
  "UpdateTaskRequest": {
    "title": {
      "minLength": 5,
      "maxLength": 120
    },
    "type": {
      "values": [
        "instrument_run",
        "methods_review",
        "statistical_analysis",
        "coauthor",
        "other"
      ]
    },
    "objective": {
      "minLength": 1,
      "maxLength": 4000
    },
    "fields": {
      "minItems": 1,
      "maxItems": 5,
      "items": {
        "minLength": 1,
        "maxLength": 80
      }
    },
    "techniques": {
      "maxItems": 10,
      "items": {
        "minLength": 1,
        "maxLength": 80
      }
    },
    "instruments": {
      "maxItems": 10,
      "items": {
        "minLength": 1,
        "maxLength": 80
      }
    },
    "deliverables": {
      "minLength": 1,
      "maxLength": 4000
    },
    "openTo": {
      "maxItems": 5,
      "items": {
        "values": [
          "coauthorship",
          "acknowledgement",
          "instrument_time",
          "skill_exchange",
          "paid_work"
        ]
      }
    },
    "workMode": {
      "values": [
        "remote",
        "samples_by_post",
        "on_site"
      ]
    },
    "files": {
      "maxItems": 5
    },
    "visibility": {
      "values": [
        "members",
        "link",
        "invited"
      ]
    },
    "privateDetails": {
      "minLength": 0,
      "maxLength": 4000
    }
  },
  "TaskAccess": {
    "careerStage": {
      "values": [
        "phd",
        "postdoc",
        "early_career",
        "lab_head",
        "independent",
        "other"
      ]
    }
  },
  "OwnTask": {
    "type": {
      "values": [
        "instrument_run",
        "methods_review",
        "statistical_analysis",
        "coauthor",
        "other"
      ]
    },
    "openTo": {
      "items": {
        "values": [
          "coauthorship",
          "acknowledgement",
          "instrument_time",
          "skill_exchange",
          "paid_work"
        ]
      }
    },
    "workMode": {
      "values": [
        "remote",
        "samples_by_post",
        "on_site"
      ]
    },
    "visibility": {
      "values": [
        "members",
        "link",
        "invited"
      ]
    },
    "status": {
      "values": [
        "open",
        "in_progress",
        "completed",
        "closed"
      ]
    },
    "allowedActions": {
      "items": {
        "values": [
          "propose",
          "tap",
          "ask",
          "save",
          "report",
          "invite",
          "edit",
          "close",
          "repost",
          "duplicate",
          "delete",
          "grant",
          "shareByLink"
        ]
      }
    },
    "group": {
      "values": [
        "finished",
        "in_progress",
        "open",
        "needs_owner"
      ]
    }
  }
} as const;

export const enumValues = {
  "ProgramExtension": [
    "apk",
    "bat",
    "cmd",
    "dll",
    "dmg",
    "exe",
    "ipa",
    "jar",
    "lnk",
    "msi",
    "pkg",
    "scr",
    "vbs"
  ],
  "NotificationCategory": [
    "proposals",
    "tasks",
    "matching_tasks",
    "messages",
    "similar_ideas",
    "collaborations",
    "reviews",
    "network",
    "moderation"
  ],
  "ContributionRole": [
    "conceptualization",
    "data_curation",
    "formal_analysis",
    "funding_acquisition",
    "investigation",
    "methodology",
    "project_administration",
    "resources",
    "software",
    "supervision",
    "validation",
    "visualization",
    "writing_original_draft",
    "writing_review_editing"
  ],
  "InvitationState": [
    "invitable",
    "invited",
    "applied"
  ],
  "ReportTargetType": [
    "task",
    "user",
    "message",
    "proposal",
    "review",
    "question",
    "amendment",
    "review_reply",
    "collaboration",
    "offering",
    "answer"
  ],
  "ReportReason": [
    "spam",
    "harassment",
    "impersonation",
    "authorship_for_sale",
    "personal_data",
    "false_or_retaliatory",
    "other",
    "unconfirmed_delivery",
    "found_by_staff",
    "profile_corrected"
  ],
  "ReportStatus": [
    "open",
    "resolved"
  ],
  "ModerationAction": [
    "dismiss",
    "hide",
    "restore",
    "suspend",
    "reinstate",
    "close_as_delivered",
    "remove_photo"
  ],
  "TagKind": [
    "field",
    "method",
    "instrument"
  ],
  "SearchScope": [
    "tasks",
    "researchers",
    "offerings"
  ]
} as const;
