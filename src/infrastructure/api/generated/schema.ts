// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_current_user"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["update_preferences"];
        trace?: never;
    };
    "/admin/schools/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_school"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["update_school"];
        trace?: never;
    };
    "/admin/schools/{id}/directory-sync/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Deactivate the people whom the last sync no longer listed. */
        post: operations["confirm_directory_sync"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/schools/{id}/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["list_school_users"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/schools/{id}/groups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the classes that have members. */
        get: operations["list_school_groups"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/users": {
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
        patch: operations["update_user_quotas"];
        trace?: never;
    };
    "/admin/users/{id}": {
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
        patch: operations["update_user_quota"];
        trace?: never;
    };
    "/admin/users/{id}/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["sign_out_user"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/users/{id}/storage": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Permanently delete the personal files of someone who has left. */
        delete: operations["delete_user_storage"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/schools/{id}/scan-events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the files that the firewall or the scan refused, newest first. */
        get: operations["list_scan_events"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/schools/{id}/audit-events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the actions of admins, newest first. */
        get: operations["list_audit_events"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/schools/{id}/overview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_school_overview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/schools/{id}/spaces": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List spaces without a manager first, and deleted ones last. */
        get: operations["list_school_spaces"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/spaces/{id}": {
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
        patch: operations["update_space_quota"];
        trace?: never;
    };
    "/admin/spaces/{id}/manager": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["assign_space_manager"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/spaces/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restore_school_space"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/schools/{id}/links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the active public links, without their tokens. */
        get: operations["list_school_links"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/links/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["revoke_school_link"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/spaces/{id}/assignments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a space's assignments, closed ones last and otherwise the latest due date first. */
        get: operations["list_space_assignments"];
        put?: never;
        post: operations["create_assignment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assignments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List what the student has yet to hand in, by due date. */
        get: operations["list_open_assignments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assignments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_assignment"];
        put?: never;
        post?: never;
        /** Delete the assignment and all its submissions permanently. */
        delete: operations["delete_assignment"];
        options?: never;
        head?: never;
        patch: operations["update_assignment"];
        trace?: never;
    };
    "/assignments/{id}/submission": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Return the student's submission. The first call creates it with a copy of the template. */
        put: operations["open_submission"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assignments/{id}/submissions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List every student with the status of their work, on a single page. */
        get: operations["list_submissions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assignments/{id}/archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Stream the handed-in versions as a zip file with one folder per student. */
        get: operations["download_submissions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/submissions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_submission"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/submissions/{id}/submit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Save live edits, record the newest version of each file and return the receipt. */
        post: operations["submit_assignment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/submissions/{id}/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["withdraw_submission"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/submissions/{id}/return": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["return_submission"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/config": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_auth_config"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/callback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["complete_sign_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["list_sessions"];
        put?: never;
        post?: never;
        delete?: never;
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
        delete: operations["revoke_session"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/nodes/{id}/comments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["list_comments"];
        put?: never;
        post: operations["create_comment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["delete_comment"];
        options?: never;
        head?: never;
        patch: operations["update_comment"];
        trace?: never;
    };
    "/me/storage": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Break the personal drive's usage down into files, earlier versions and trash. */
        get: operations["get_storage_usage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/nodes/{id}/edit-session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Return the address of an office document's editor page. A viewer gets a read-only one. */
        post: operations["create_edit_session"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/nodes/{id}/document-updates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Deliver the edits of a page that has ended. After a replacement they become a copy. */
        post: operations["add_unsent_update"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/nodes/{id}/document-images": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Scan and store an image that an editor is about to insert. */
        post: operations["add_document_image"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answer 200 if every backing service works, else 503 with their names. */
        get: operations["get_readiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/live": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answer 200 while this worker handles requests. */
        get: operations["get_liveness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/nodes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a folder's children, folders first. */
        get: operations["list_nodes"];
        put?: never;
        /** Create a folder or an empty office document. */
        post: operations["create_node"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/nodes/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Describe a node with its breadcrumbs. */
        get: operations["get_node"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Rename, move, tag, trash or restore a node. */
        patch: operations["update_node"];
        trace?: never;
    };
    "/nodes/{id}/copy": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Copy a file, or a folder with its content. */
        post: operations["copy_node"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/nodes/access-check": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Tell which nodes the user can still read, so that a device can delete the others. */
        post: operations["check_node_access"];
        delete?: never;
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
        get: operations["list_notifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_notification_summary"];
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
        post: operations["mark_notifications_read"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/nodes/{id}/thumbnail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return a WebP image of an image or of a PDF's first page. */
        get: operations["get_thumbnail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/nodes/{id}/text": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return the start of a text file in UTF-8, UTF-16 or Windows-1252. */
        get: operations["get_text_preview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/public/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Open a link. A client that can send a body with GET may pass `{password}` here too. */
        get: operations["open_link"];
        put?: never;
        /** Open a link with its password. Five wrong passwords lock the link for ten minutes. */
        post: operations["unlock_link"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/public/{token}/nodes/{id}/children": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["list_link_children"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/public/{token}/nodes/{id}/content": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a file, or a folder as a zip file. */
        get: operations["download_link_content"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/nodes/{id}/rescan": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Scan the file's versions in state `error` again. */
        post: operations["rescan_node"];
        delete?: never;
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
        /** Find nodes by name, tag and content, ranked in that order. */
        get: operations["search_nodes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/search/recent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the most recently changed files that the user may see. */
        get: operations["list_recent_files"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/search/filters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the spaces, owners and tags by which the user can filter. */
        get: operations["get_filter_options"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/search/tags": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Suggest tags from the nodes that the user may see. */
        get: operations["suggest_tags"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/grantees": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find the people, groups and spaces that the user can share with. */
        get: operations["search_grantees"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shared-nodes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List what the user has received or has shared, newest first. */
        get: operations["list_shared_nodes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/nodes/{id}/link-policy": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_link_policy"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/nodes/{id}/shares": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the node's own shares that are neither revoked nor expired. */
        get: operations["list_shares"];
        put?: never;
        /** Add a link, or a share that replaces the grantee's earlier one. */
        post: operations["create_share"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shares/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["revoke_share"];
        options?: never;
        head?: never;
        /** Change the given fields. */
        patch: operations["update_share"];
        trace?: never;
    };
    "/shares/{id}/renew": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Extend a share with a class to its current members. */
        post: operations["renew_share"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/spaces": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["list_spaces"];
        put?: never;
        post: operations["create_space"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/spaces/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_space"];
        put?: never;
        post?: never;
        delete: operations["delete_space"];
        options?: never;
        head?: never;
        patch: operations["update_space"];
        trace?: never;
    };
    "/spaces/{id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["list_space_members"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/spaces/{id}/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["set_space_user_role"];
        post?: never;
        delete: operations["remove_space_user"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/spaces/{id}/groups/{groupId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["set_space_group_role"];
        post?: never;
        delete: operations["remove_space_group"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/spaces/{id}/groups/{groupId}/renew": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["renew_space_group"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trash": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the entries that the user can restore, newest first. */
        get: operations["list_trash"];
        put?: never;
        post?: never;
        /** Delete all entries permanently. */
        delete: operations["empty_trash"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trash/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a trashed node permanently. */
        delete: operations["delete_trash_entry"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload a file in one request. It stays pending until the virus scan ends. */
        post: operations["upload_file"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/upload-sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start a resumable upload and reserve its quota. */
        post: operations["create_upload_session"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/upload-sessions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Tell which parts have arrived. */
        get: operations["get_upload_session"];
        put?: never;
        post?: never;
        /** Delete the parts and release the quota. */
        delete: operations["cancel_upload_session"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/upload-sessions/{id}/parts/{number}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Store or overwrite one part. Parts can arrive in any order. */
        put: operations["upload_part"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/upload-sessions/{id}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Turn the parts into a pending version. */
        post: operations["complete_upload_session"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/nodes/{id}/content": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the current version. Supports Range, If-Range and If-None-Match. */
        get: operations["download_content"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/nodes/{id}/versions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the clean versions and the user's own unscanned ones, newest first. */
        get: operations["list_versions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/nodes/{id}/versions/{number}/content": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download one version. */
        get: operations["download_version"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/nodes/{id}/versions/{number}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a new version with the content of an earlier one. */
        post: operations["restore_version"];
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
        /** ErrorResponse */
        ErrorResponse: {
            /**
             * Code
             * @description Stable identifier, for which a client shows its own text.
             */
            code: string;
            /** Message */
            message: string;
            /** Details */
            details: {
                [key: string]: unknown;
            };
        };
        /** User */
        User: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Directoryid */
            directoryId: string;
            /** Displayname */
            displayName: string;
            /** @description The highest of the user's roles. */
            role: components["schemas"]["Role"];
            /** Schoolids */
            schoolIds: string[];
            /** Schools */
            schools: components["schemas"]["UserSchool"][];
            /** Active */
            active: boolean;
            /** Quotabytes */
            quotaBytes: number;
            /** Usedbytes */
            usedBytes: number;
            /**
             * Rootnodeid
             * Format: uuid
             */
            rootNodeId: string;
            /** Email */
            email: string | null;
            /** @description The language of mail and of new documents. */
            language: components["schemas"]["Language"];
            /** Mailnotificationsenabled */
            mailNotificationsEnabled: boolean;
        };
        /**
         * Language
         * @enum {string}
         */
        Language: "de" | "en";
        /**
         * Role
         * @description A person's role at one school, in ascending order of rights.
         * @enum {string}
         */
        Role: "student" | "teacher" | "admin";
        /** UserSchool */
        UserSchool: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            role: components["schemas"]["Role"];
        };
        /** PreferencesUpdate */
        PreferencesUpdate: {
            language?: components["schemas"]["Language"] | null;
            /** Mailnotificationsenabled */
            mailNotificationsEnabled?: boolean | null;
        };
        /** School */
        School: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Statecode */
            stateCode: string;
            /** Allowpubliclinks */
            allowPublicLinks: boolean;
            /** Allowstudentpubliclinks */
            allowStudentPublicLinks: boolean;
            /** Defaultlinkdays */
            defaultLinkDays: number;
            /** Maxlinkdays */
            maxLinkDays: number;
            /**
             * Blockedextensions
             * @description Lower case, without a leading dot.
             */
            blockedExtensions: string[];
            /** Defaultuserquotabytes */
            defaultUserQuotaBytes: number;
            /** Defaultteacherquotabytes */
            defaultTeacherQuotaBytes: number;
            /** Defaultspacequotabytes */
            defaultSpaceQuotaBytes: number;
        };
        /** SchoolUpdate */
        SchoolUpdate: {
            /** Allowpubliclinks */
            allowPublicLinks?: boolean | null;
            /** Allowstudentpubliclinks */
            allowStudentPublicLinks?: boolean | null;
            /** Defaultlinkdays */
            defaultLinkDays?: number | null;
            /**
             * Maxlinkdays
             * @description Sent alone, it also lowers a `defaultLinkDays` that would exceed it.
             */
            maxLinkDays?: number | null;
            /** Blockedextensions */
            blockedExtensions?: string[] | null;
            /** Defaultuserquotabytes */
            defaultUserQuotaBytes?: number | null;
            /** Defaultteacherquotabytes */
            defaultTeacherQuotaBytes?: number | null;
            /** Defaultspacequotabytes */
            defaultSpaceQuotaBytes?: number | null;
        };
        /** Page[SchoolUser] */
        Page_SchoolUser_: {
            /** Items */
            items: components["schemas"]["SchoolUser"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** SchoolUser */
        SchoolUser: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Displayname */
            displayName: string;
            role: components["schemas"]["Role"];
            /** Classnames */
            classNames: string[];
            state: components["schemas"]["UserState"];
            /** Quotabytes */
            quotaBytes: number;
            /** Usedbytes */
            usedBytes: number;
        };
        /**
         * UserState
         * @enum {string}
         */
        UserState: "active" | "pending" | "inactive";
        /** Page[SchoolGroup] */
        Page_SchoolGroup_: {
            /** Items */
            items: components["schemas"]["SchoolGroup"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** SchoolGroup */
        SchoolGroup: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
        };
        /** BulkQuotaUpdate */
        BulkQuotaUpdate: {
            /** Quotabytes */
            quotaBytes: number;
            /** Userids */
            userIds: string[];
        };
        /** QuotaUpdate */
        QuotaUpdate: {
            /** Quotabytes */
            quotaBytes: number;
        };
        /** Page[ScanEvent] */
        Page_ScanEvent_: {
            /** Items */
            items: components["schemas"]["ScanEvent"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** ScanEvent */
        ScanEvent: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Versionid */
            versionId: string | null;
            /** Filename */
            fileName: string;
            /**
             * Uploaderid
             * Format: uuid
             */
            uploaderId: string;
            /** Uploadername */
            uploaderName: string;
            result: components["schemas"]["ScanResult"];
            reason: components["schemas"]["ScanReason"];
            /** Signature */
            signature: string | null;
            /**
             * At
             * Format: date-time
             */
            at: string;
        };
        /**
         * ScanReason
         * @enum {string}
         */
        ScanReason: "no_threat" | "virus" | "encrypted_archive" | "scan_incomplete" | "scanner_unavailable" | "extension_blocked";
        /**
         * ScanResult
         * @enum {string}
         */
        ScanResult: "clean" | "blocked" | "error";
        /** Page[AuditEvent] */
        Page_AuditEvent_: {
            /** Items */
            items: components["schemas"]["AuditEvent"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * AuditAction
         * @enum {string}
         */
        AuditAction: "settings_changed" | "user_quota_changed" | "user_signed_out" | "user_storage_deleted" | "space_quota_changed" | "space_manager_assigned" | "space_restored" | "link_revoked" | "directory_sync_confirmed" | "admin_appointed";
        /** AuditDetails */
        AuditDetails: {
            /**
             * Name
             * @description The person, space or file that the action concerns.
             */
            name: string | null;
            /** Managername */
            managerName: string | null;
            /** Sizebytes */
            sizeBytes: number | null;
            /** Usercount */
            userCount: number | null;
            /**
             * Settings
             * @description The new values of the changed settings.
             */
            settings: {
                [key: string]: unknown;
            } | null;
        };
        /** AuditEvent */
        AuditEvent: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            action: components["schemas"]["AuditAction"];
            /**
             * Actorname
             * @description Null for the operator.
             */
            actorName: string | null;
            details: components["schemas"]["AuditDetails"];
            /**
             * At
             * Format: date-time
             */
            at: string;
        };
        /** SchoolOverview */
        SchoolOverview: {
            /** Storage */
            storage: components["schemas"]["CategoryUsage"][];
            /** Fullestdrives */
            fullestDrives: components["schemas"]["DriveUsage"][];
            /** Recentblockedfiles */
            recentBlockedFiles: components["schemas"]["ScanEvent"][];
            /** Unmanagedspacecount */
            unmanagedSpaceCount: number;
            lastSync: components["schemas"]["DirectorySyncStatus"] | null;
            /** Pendingdeactivationcount */
            pendingDeactivationCount: number;
        };
        /** CategoryUsage */
        CategoryUsage: {
            category: components["schemas"]["StorageCategory"];
            /** Usedbytes */
            usedBytes: number;
        };
        /** DirectorySyncStatus */
        DirectorySyncStatus: {
            result: components["schemas"]["SyncResult"];
            /**
             * Finishedat
             * Format: date-time
             */
            finishedAt: string;
        };
        /** DriveUsage */
        DriveUsage: {
            /**
             * Ownerid
             * Format: uuid
             * @description The id of the user or the space.
             */
            ownerId: string;
            /** Isspace */
            isSpace: boolean;
            /** Name */
            name: string;
            /** Quotabytes */
            quotaBytes: number;
            /** Usedbytes */
            usedBytes: number;
        };
        /**
         * StorageCategory
         * @enum {string}
         */
        StorageCategory: "students" | "staff" | "classSpaces" | "staffSpaces" | "crossSchoolSpaces";
        /**
         * SyncResult
         * @enum {string}
         */
        SyncResult: "succeeded" | "empty" | "failed";
        /** Page[SchoolSpace] */
        Page_SchoolSpace_: {
            /** Items */
            items: components["schemas"]["SchoolSpace"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** SchoolSpace */
        SchoolSpace: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            type: components["schemas"]["SpaceType"];
            /**
             * Managernames
             * @description Empty if no manager is active, in which case an admin assigns one.
             */
            managerNames: string[];
            /** Quotabytes */
            quotaBytes: number;
            /** Usedbytes */
            usedBytes: number;
            /** Deletedat */
            deletedAt: string | null;
        };
        /**
         * SpaceType
         * @enum {string}
         */
        SpaceType: "class" | "staff" | "crossSchool";
        /** ManagerAssignment */
        ManagerAssignment: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
        };
        /** Page[SchoolLink] */
        Page_SchoolLink_: {
            /** Items */
            items: components["schemas"]["SchoolLink"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * NodeKind
         * @enum {string}
         */
        NodeKind: "folder" | "file" | "officeDoc";
        /** SchoolLink */
        SchoolLink: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Nodename */
            nodeName: string;
            nodeKind: components["schemas"]["NodeKind"];
            /** Creatorname */
            creatorName: string;
            permission: components["schemas"]["SharePermission"];
            /** Haspassword */
            hasPassword: boolean;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Expirydate
             * Format: date
             */
            readonly expiryDate: string;
        };
        /**
         * SharePermission
         * @enum {string}
         */
        SharePermission: "view" | "comment" | "edit" | "download";
        /** Page[Assignment] */
        Page_Assignment_: {
            /** Items */
            items: components["schemas"]["Assignment"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Assignment */
        Assignment: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Spaceid
             * Format: uuid
             */
            spaceId: string;
            /** Spacename */
            spaceName: string;
            /** Title */
            title: string;
            /** Instructions */
            instructions: string;
            /**
             * Dueat
             * Format: date-time
             */
            dueAt: string;
            /** Templatename */
            templateName: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Closedat */
            closedAt: string | null;
            /** @description Only for the space's managers. */
            progress: components["schemas"]["AssignmentProgress"] | null;
            /** @description Only for the space's students. */
            ownSubmission: components["schemas"]["SubmissionSummary"] | null;
        };
        /** AssignmentProgress */
        AssignmentProgress: {
            /** Studentcount */
            studentCount: number;
            /**
             * Submittedcount
             * @description Includes late and returned work.
             */
            submittedCount: number;
        };
        /**
         * SubmissionStatus
         * @enum {string}
         */
        SubmissionStatus: "open" | "missing" | "submitted" | "late" | "returned";
        /** SubmissionSummary */
        SubmissionSummary: {
            /**
             * Submissionid
             * @description Null until the student opens the assignment.
             */
            submissionId: string | null;
            /**
             * Studentid
             * Format: uuid
             */
            studentId: string;
            /** Studentname */
            studentName: string;
            status: components["schemas"]["SubmissionStatus"];
            /** Submittedat */
            submittedAt: string | null;
        };
        /** AssignmentCreation */
        AssignmentCreation: {
            /** Title */
            title: string;
            /**
             * Dueat
             * Format: date-time
             */
            dueAt: string;
            /** Instructions */
            instructions?: string | null;
            /** Templatenodeid */
            templateNodeId?: string | null;
        };
        /** AssignmentUpdate */
        AssignmentUpdate: {
            /** Title */
            title?: string | null;
            /** Dueat */
            dueAt?: string | null;
            /** Instructions */
            instructions?: string | null;
            /**
             * Templatenodeid
             * @description Null removes the template. Students who have not handed in receive a new one.
             */
            templateNodeId?: string | null;
            /** Closed */
            closed?: boolean | null;
        };
        /** Submission */
        Submission: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Assignmentid
             * Format: uuid
             */
            assignmentId: string;
            /**
             * Studentid
             * Format: uuid
             */
            studentId: string;
            /** Studentname */
            studentName: string;
            /**
             * Rootnodeid
             * Format: uuid
             */
            rootNodeId: string;
            state: components["schemas"]["SubmissionState"];
            status: components["schemas"]["SubmissionStatus"];
            /** Submittedat */
            submittedAt: string | null;
            /** Returnedat */
            returnedAt: string | null;
            /**
             * Files
             * @description The receipt of the latest hand-in.
             */
            files: components["schemas"]["SubmittedFile"][];
        };
        /**
         * ScanState
         * @enum {string}
         */
        ScanState: "pending" | "clean" | "blocked" | "error";
        /**
         * SubmissionState
         * @enum {string}
         */
        SubmissionState: "draft" | "submitted" | "returned";
        /** SubmittedFile */
        SubmittedFile: {
            /**
             * Nodeid
             * Format: uuid
             */
            nodeId: string;
            /** Relativepath */
            relativePath: string;
            /** Mime */
            mime: string;
            /** Sizebytes */
            sizeBytes: number;
            /** Versionnumber */
            versionNumber: number;
            scanState: components["schemas"]["ScanState"];
            /**
             * Issuperseded
             * @description The file has a newer version than the one that was handed in.
             */
            isSuperseded: boolean;
        };
        /** Page[SubmissionSummary] */
        Page_SubmissionSummary_: {
            /** Items */
            items: components["schemas"]["SubmissionSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * AuthConfig
         * @description What the app needs to start an OpenID Connect authorization with PKCE.
         */
        AuthConfig: {
            /** Authorizationendpoint */
            authorizationEndpoint: string;
            /** Clientid */
            clientId: string;
            /** Scopes */
            scopes: string[];
            /** Privacyurl */
            privacyUrl: string | null;
            /** Legalurl */
            legalUrl: string | null;
        };
        /** SignInResult */
        SignInResult: {
            /** Token */
            token: string;
            user: components["schemas"]["User"];
        };
        /** SignInRequest */
        SignInRequest: {
            /** Code */
            code: string;
            /** Codeverifier */
            codeVerifier: string;
            /** Nonce */
            nonce: string;
            /** Redirecturi */
            redirectUri: string;
            /**
             * Istrusteddevice
             * @description True ends the session after 30 idle days, false after 30 idle minutes.
             * @default false
             */
            isTrustedDevice?: boolean;
            /** Devicename */
            deviceName?: string | null;
        };
        /** Page[Session] */
        Page_Session_: {
            /** Items */
            items: components["schemas"]["Session"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Session */
        Session: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Devicename */
            deviceName: string | null;
            /** Istrusteddevice */
            isTrustedDevice: boolean;
            /** Iscurrent */
            isCurrent: boolean;
            /**
             * Lastactiveat
             * Format: date-time
             */
            lastActiveAt: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** Page[Comment] */
        Page_Comment_: {
            /** Items */
            items: components["schemas"]["Comment"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Comment */
        Comment: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Nodeid
             * Format: uuid
             */
            nodeId: string;
            /**
             * Authorid
             * Format: uuid
             */
            authorId: string;
            /** Authorname */
            authorName: string;
            /** Body */
            body: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Editedat */
            editedAt: string | null;
            /** Canedit */
            canEdit: boolean;
            /** Candelete */
            canDelete: boolean;
        };
        /** CommentText */
        CommentText: {
            /** Body */
            body: string;
        };
        /** StorageUsage */
        StorageUsage: {
            /** Quotabytes */
            quotaBytes: number;
            /** Usedbytes */
            usedBytes: number;
            /**
             * Filebytes
             * @description Current content and uploads that wait for their scan.
             */
            fileBytes: number;
            /**
             * Versionbytes
             * @description Earlier versions of files that are not trashed.
             */
            versionBytes: number;
            /** Trashbytes */
            trashBytes: number;
        };
        /** EditSession */
        EditSession: {
            /**
             * Url
             * @description Valid for one request, which must carry the same Authorization header.
             */
            url: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** DeliveredUpdate */
        DeliveredUpdate: {
            /**
             * Deletedtextids
             * @description Those of `textIds` that someone has deleted, together with what was typed into them.
             */
            deletedTextIds: components["schemas"]["ItemId"][];
            /**
             * Discardedtexts
             * @description The texts that the update deleted without its author having received all of them.
             */
            discardedTexts: string[];
        };
        /**
         * ItemId
         * @description The id of an item in a Yjs document.
         */
        ItemId: {
            /** Client */
            client: number;
            /** Clock */
            clock: number;
        };
        /** UnsentUpdate */
        UnsentUpdate: {
            /**
             * Generationid
             * Format: uuid
             */
            generationId: string;
            /**
             * Update
             * @description One Yjs update in base64.
             */
            update: string;
            /**
             * Textids
             * @description The texts that the update types into.
             */
            textIds?: components["schemas"]["ItemId"][];
        };
        /** InsertedImage */
        InsertedImage: {
            /** Resourceid */
            resourceId: string;
            /** Width */
            width: number;
            /** Height */
            height: number;
        };
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @default ok
             * @constant
             */
            status: "ok";
        };
        /** Page[Node] */
        Page_Node_: {
            /** Items */
            items: components["schemas"]["Node"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * Capabilities
         * @description The actions that the current user may take on a node.
         */
        Capabilities: {
            /** Canview */
            canView: boolean;
            /** Cancomment */
            canComment: boolean;
            /** Canedit */
            canEdit: boolean;
            /** Canaddchildren */
            canAddChildren: boolean;
            /** Canrename */
            canRename: boolean;
            /** Canmove */
            canMove: boolean;
            /** Cantrash */
            canTrash: boolean;
            /** Canshare */
            canShare: boolean;
            /** Canmoderatecomments */
            canModerateComments: boolean;
            /** Canmovetootherdrive */
            canMoveToOtherDrive: boolean;
            /** Candeletepermanently */
            canDeletePermanently: boolean;
        };
        /**
         * DocumentType
         * @enum {string}
         */
        DocumentType: "text" | "spreadsheet" | "presentation";
        /** Node */
        Node: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Parentid
             * @description Null for a root, and if the user may not see the parent.
             */
            parentId: string | null;
            /** Isroot */
            isRoot: boolean;
            /**
             * Driveid
             * Format: uuid
             */
            driveId: string;
            /** Spaceid */
            spaceId: string | null;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /** Ownername */
            ownerName: string;
            kind: components["schemas"]["NodeKind"];
            documentType: components["schemas"]["DocumentType"] | null;
            /**
             * Name
             * @description The root of a space has the space's name.
             */
            name: string;
            /** Mime */
            mime: string;
            /** Sizebytes */
            sizeBytes: number;
            /** Tags */
            tags: string[];
            /** Childcount */
            childCount: number;
            /** @description The state of the user's own upload if that is newer than the current version, else clean. */
            scanState: components["schemas"]["ScanState"];
            scanReason: components["schemas"]["ScanReason"] | null;
            /**
             * Currentversionid
             * @description The version that a download returns. Null until a first version is clean.
             */
            currentVersionId: string | null;
            /**
             * Latestversionid
             * @description The user's own unscanned upload, else the current version. Use it as baseVersionId.
             */
            latestVersionId: string | null;
            /** Isencrypted */
            isEncrypted: boolean;
            /** Hasthumbnail */
            hasThumbnail: boolean;
            /** Isshared */
            isShared: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            capabilities: components["schemas"]["Capabilities"];
        };
        /**
         * NodeSort
         * @enum {string}
         */
        NodeSort: "name" | "updatedAt" | "size";
        /**
         * SortOrder
         * @enum {string}
         */
        SortOrder: "asc" | "desc";
        /** NodeCreation */
        NodeCreation: {
            /** Id */
            id?: string | null;
            /** Parentid */
            parentId?: string | null;
            /**
             * Kind
             * @enum {string}
             */
            kind: "folder" | "officeDoc";
            /** Name */
            name: string;
            documentType?: components["schemas"]["DocumentType"] | null;
            /**
             * Onconflict
             * @default rename
             * @enum {string}
             */
            onConflict?: "rename" | "fail";
        };
        /** NodeDetail */
        NodeDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Parentid
             * @description Null for a root, and if the user may not see the parent.
             */
            parentId: string | null;
            /** Isroot */
            isRoot: boolean;
            /**
             * Driveid
             * Format: uuid
             */
            driveId: string;
            /** Spaceid */
            spaceId: string | null;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /** Ownername */
            ownerName: string;
            kind: components["schemas"]["NodeKind"];
            documentType: components["schemas"]["DocumentType"] | null;
            /**
             * Name
             * @description The root of a space has the space's name.
             */
            name: string;
            /** Mime */
            mime: string;
            /** Sizebytes */
            sizeBytes: number;
            /** Tags */
            tags: string[];
            /** Childcount */
            childCount: number;
            /** @description The state of the user's own upload if that is newer than the current version, else clean. */
            scanState: components["schemas"]["ScanState"];
            scanReason: components["schemas"]["ScanReason"] | null;
            /**
             * Currentversionid
             * @description The version that a download returns. Null until a first version is clean.
             */
            currentVersionId: string | null;
            /**
             * Latestversionid
             * @description The user's own unscanned upload, else the current version. Use it as baseVersionId.
             */
            latestVersionId: string | null;
            /** Isencrypted */
            isEncrypted: boolean;
            /** Hasthumbnail */
            hasThumbnail: boolean;
            /** Isshared */
            isShared: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            capabilities: components["schemas"]["Capabilities"];
            /**
             * Breadcrumbs
             * @description The ancestors that the user may see, topmost first.
             */
            breadcrumbs: components["schemas"]["Breadcrumb"][];
            /**
             * Commentcount
             * @description 0 for a user who may not read comments.
             */
            commentCount: number;
        };
        /** Breadcrumb */
        Breadcrumb: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Isroot */
            isRoot: boolean;
        };
        /** NodeUpdate */
        NodeUpdate: {
            /** Name */
            name?: string | null;
            /**
             * Expectedname
             * @description The name that the rename is based on. If it has changed, the result is a conflict copy.
             */
            expectedName?: string | null;
            /**
             * Parentid
             * @description Null moves the node to the user's root.
             */
            parentId?: string | null;
            /** Tags */
            tags?: string[] | null;
            /** Deleted */
            deleted?: boolean | null;
            /**
             * Onconflict
             * @default rename
             * @enum {string}
             */
            onConflict?: "rename" | "fail";
        };
        /** NodeCopy */
        NodeCopy: {
            /** Parentid */
            parentId?: string | null;
            /**
             * Onconflict
             * @default rename
             * @enum {string}
             */
            onConflict?: "rename" | "fail";
        };
        /** AccessCheckResult */
        AccessCheckResult: {
            /** Readablenodeids */
            readableNodeIds: string[];
        };
        /** AccessCheck */
        AccessCheck: {
            /** Nodeids */
            nodeIds: string[];
        };
        /** Page[Notification] */
        Page_Notification_: {
            /** Items */
            items: components["schemas"]["Notification"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Notification */
        Notification: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["NotificationKind"];
            /**
             * Senderid
             * Format: uuid
             */
            senderId: string;
            /** Sendername */
            senderName: string;
            /**
             * Subjectname
             * @description The current name of the assignment, node or space.
             */
            subjectName: string;
            /** Nodeid */
            nodeId: string | null;
            nodeKind: components["schemas"]["NodeKind"] | null;
            /** Spaceid */
            spaceId: string | null;
            /** Assignmentid */
            assignmentId: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Readat */
            readAt: string | null;
        };
        /**
         * NotificationKind
         * @enum {string}
         */
        NotificationKind: "shareReceived" | "spaceJoined" | "commentAdded" | "assignmentCreated" | "submissionReturned";
        /** NotificationSummary */
        NotificationSummary: {
            /** Unreadcount */
            unreadCount: number;
        };
        /** ReadMarker */
        ReadMarker: {
            /**
             * Until
             * Format: date-time
             * @description `createdAt` of the newest notification that the user has seen.
             */
            until: string;
            /**
             * Id
             * @description Marks only this notification.
             */
            id?: string | null;
        };
        /** TextPreview */
        TextPreview: {
            /** Text */
            text: string;
            /** Istruncated */
            isTruncated: boolean;
        };
        /** OpenedLink */
        OpenedLink: {
            node: components["schemas"]["PublicNode"];
            permission: components["schemas"]["SharePermission"];
            /**
             * Expirydate
             * Format: date
             */
            expiryDate: string;
            /**
             * Accesstoken
             * @description The bearer token for the link's other routes. It replaces the password.
             */
            accessToken: string;
        };
        /**
         * PublicNode
         * @description A node without its owner, tags and location.
         */
        PublicNode: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            kind: components["schemas"]["NodeKind"];
            /** Mime */
            mime: string;
            /** Sizebytes */
            sizeBytes: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            previewType: components["schemas"]["PublicPreviewType"] | null;
        };
        /**
         * PublicPreviewType
         * @enum {string}
         */
        PublicPreviewType: "image" | "pdf" | "text" | "office" | "audio" | "video";
        /** Page[PublicNode] */
        Page_PublicNode_: {
            /** Items */
            items: components["schemas"]["PublicNode"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[SearchResult] */
        Page_SearchResult_: {
            /** Items */
            items: components["schemas"]["SearchResult"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * LocationScope
         * @enum {string}
         */
        LocationScope: "personal" | "space" | "shared";
        /** SearchLocation */
        SearchLocation: {
            scope: components["schemas"]["LocationScope"];
            /**
             * Names
             * @description The space and the folders above the node that the user may see, topmost first.
             */
            names: string[];
        };
        /** SearchResult */
        SearchResult: {
            node: components["schemas"]["Node"];
            location: components["schemas"]["SearchLocation"];
            /** Namehighlights */
            nameHighlights: components["schemas"]["TextRange"][];
            /** Matchedtags */
            matchedTags: string[];
            /** @description Null unless the content matches. */
            snippet: components["schemas"]["Snippet"] | null;
        };
        /** Snippet */
        Snippet: {
            /**
             * Text
             * @description Plain text, never markup.
             */
            text: string;
            /** Highlights */
            highlights: components["schemas"]["TextRange"][];
        };
        /**
         * TextRange
         * @description Offsets in UTF-16 code units, as JavaScript strings count them. `end` is exclusive.
         */
        TextRange: {
            /** Start */
            start: number;
            /** End */
            end: number;
        };
        /**
         * SearchType
         * @enum {string}
         */
        SearchType: "folder" | "file" | "officeDoc" | "text" | "spreadsheet" | "presentation" | "pdf" | "image" | "media";
        /** SearchFilterOptions */
        SearchFilterOptions: {
            /** Spaces */
            spaces: components["schemas"]["FilterOption"][];
            /** Owners */
            owners: components["schemas"]["FilterOption"][];
            /** Tags */
            tags: string[];
        };
        /** FilterOption */
        FilterOption: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
        };
        /** Page[str] */
        Page_str_: {
            /** Items */
            items: string[];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[Grantee] */
        Page_Grantee_: {
            /** Items */
            items: components["schemas"]["Grantee"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * Grantee
         * @description A user, group or space, as a picker and a list of shares or members show it.
         */
        Grantee: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            type: components["schemas"]["GranteeType"];
            /** Name */
            name: string;
            /**
             * Active
             * @default true
             */
            active: boolean;
            role: components["schemas"]["Role"] | null;
            /**
             * Classname
             * @description The class of a student of the caller's schools.
             */
            className: string | null;
            /**
             * Schoolname
             * @description Set unless the grantee is of the caller's only school.
             */
            schoolName: string | null;
            groupKind: components["schemas"]["GroupKind"] | null;
            /** Membercount */
            memberCount: number | null;
        };
        /**
         * GranteeType
         * @enum {string}
         */
        GranteeType: "user" | "class" | "space" | "link";
        /**
         * GroupKind
         * @enum {string}
         */
        GroupKind: "class" | "course" | "other";
        /** Page[SharedNode] */
        Page_SharedNode_: {
            /** Items */
            items: components["schemas"]["SharedNode"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** SharedNode */
        SharedNode: {
            node: components["schemas"]["Node"];
            /**
             * Sharedat
             * Format: date-time
             */
            sharedAt: string;
            /** Sharedbyname */
            sharedByName: string;
            /**
             * Grantees
             * @description Those of the shares that the caller gave, or through which the caller receives the node.
             */
            grantees: components["schemas"]["Grantee"][];
            /** Haslink */
            hasLink: boolean;
            /**
             * Needsrenewal
             * @description A share that the caller gave does not cover its whole group.
             */
            needsRenewal: boolean;
        };
        /**
         * ShareDirection
         * @enum {string}
         */
        ShareDirection: "received" | "given";
        /**
         * LinkPolicy
         * @description What the caller may choose for a public link to one node.
         */
        LinkPolicy: {
            availability: components["schemas"]["LinkAvailability"];
            /** Maxlinkdays */
            maxLinkDays: number;
            /**
             * Minexpirydate
             * Format: date
             */
            minExpiryDate: string;
            /**
             * Defaultexpirydate
             * Format: date
             */
            defaultExpiryDate: string;
            /**
             * Maxexpirydate
             * Format: date
             */
            maxExpiryDate: string;
        };
        /**
         * LinkAvailability
         * @enum {string}
         */
        LinkAvailability: "allowed" | "disabled" | "disabledForStudents";
        /** Page[Share] */
        Page_Share_: {
            /** Items */
            items: components["schemas"]["Share"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Share */
        Share: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Nodeid
             * Format: uuid
             */
            nodeId: string;
            granteeType: components["schemas"]["GranteeType"];
            /** Granteeid */
            granteeId: string | null;
            grantee: components["schemas"]["Grantee"] | null;
            permission: components["schemas"]["SharePermission"];
            /** Token */
            token: string | null;
            /** Url */
            url: string | null;
            /** Haspassword */
            hasPassword: boolean;
            /** Expiresat */
            expiresAt: string | null;
            /**
             * Expirydate
             * @description The last day on which the share works, in Europe/Berlin.
             */
            expiryDate: string | null;
            /** Revokedat */
            revokedAt?: string | null;
            /**
             * Isactive
             * @description False while the creator may not share the node, or a school forbids the link.
             */
            isActive: boolean;
            /**
             * Uncoverednames
             * @description Members of the group who joined too late to be covered. Renewing covers them.
             */
            uncoveredNames: string[];
            /**
             * Createdby
             * Format: uuid
             */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** ShareCreation */
        ShareCreation: {
            permission: components["schemas"]["SharePermission"];
            /**
             * Password
             * @description Only for a link. Null removes the password.
             */
            password?: string | null;
            /**
             * Expirydate
             * @description Null means no expiry, or for a link the school's `defaultLinkDays` from today.
             */
            expiryDate?: string | null;
            granteeType: components["schemas"]["GranteeType"];
            /** Granteeid */
            granteeId?: string | null;
        };
        /** ShareUpdate */
        ShareUpdate: {
            permission?: components["schemas"]["SharePermission"] | null;
            /**
             * Password
             * @description Only for a link. Null removes the password.
             */
            password?: string | null;
            /**
             * Expirydate
             * @description Null means no expiry, or for a link the school's `defaultLinkDays` from today.
             */
            expiryDate?: string | null;
        };
        /** Page[Space] */
        Page_Space_: {
            /** Items */
            items: components["schemas"]["Space"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Space */
        Space: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            type: components["schemas"]["SpaceType"];
            /** Schoolids */
            schoolIds: string[];
            /**
             * Rootnodeid
             * Format: uuid
             */
            rootNodeId: string;
            /** Quotabytes */
            quotaBytes: number;
            /** Usedbytes */
            usedBytes: number;
            /**
             * Maxquotabytes
             * @description The highest quota that a manager can set. An admin can set more.
             */
            maxQuotaBytes: number;
            /**
             * Membercount
             * @description Active people, including those whom a group's membership covers.
             */
            memberCount: number;
            myRole: components["schemas"]["SpaceRole"];
            /**
             * Canleave
             * @description False for someone who is a member only through a group.
             */
            canLeave: boolean;
            /**
             * Createdby
             * Format: uuid
             */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * SpaceRole
         * @description A member's role in a space, in ascending order of rights.
         * @enum {string}
         */
        SpaceRole: "viewer" | "editor" | "manager";
        /** SpaceCreation */
        SpaceCreation: {
            /** Name */
            name: string;
            type: components["schemas"]["SpaceType"];
        };
        /** SpaceUpdate */
        SpaceUpdate: {
            /** Name */
            name?: string | null;
            /** Quotabytes */
            quotaBytes?: number | null;
        };
        /** Page[SpaceMember] */
        Page_SpaceMember_: {
            /** Items */
            items: components["schemas"]["SpaceMember"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** SpaceMember */
        SpaceMember: {
            /**
             * Spaceid
             * Format: uuid
             */
            spaceId: string;
            /** Userid */
            userId: string | null;
            /** Groupid */
            groupId: string | null;
            role: components["schemas"]["SpaceRole"];
            grantee: components["schemas"]["Grantee"];
            /**
             * Uncoverednames
             * @description For managers: members of the group who joined too late to be covered.
             */
            uncoveredNames: string[];
        };
        /** UserRoleUpdate */
        UserRoleUpdate: {
            role: components["schemas"]["SpaceRole"];
        };
        /** GroupRoleUpdate */
        GroupRoleUpdate: {
            /**
             * Role
             * @enum {string}
             */
            role: "viewer" | "editor";
        };
        /** Page[TrashEntry] */
        Page_TrashEntry_: {
            /** Items */
            items: components["schemas"]["TrashEntry"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** TrashEntry */
        TrashEntry: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Parentid
             * @description Null for a root, and if the user may not see the parent.
             */
            parentId: string | null;
            /** Isroot */
            isRoot: boolean;
            /**
             * Driveid
             * Format: uuid
             */
            driveId: string;
            /** Spaceid */
            spaceId: string | null;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /** Ownername */
            ownerName: string;
            kind: components["schemas"]["NodeKind"];
            documentType: components["schemas"]["DocumentType"] | null;
            /**
             * Name
             * @description The root of a space has the space's name.
             */
            name: string;
            /** Mime */
            mime: string;
            /** Sizebytes */
            sizeBytes: number;
            /** Tags */
            tags: string[];
            /** Childcount */
            childCount: number;
            /** @description The state of the user's own upload if that is newer than the current version, else clean. */
            scanState: components["schemas"]["ScanState"];
            scanReason: components["schemas"]["ScanReason"] | null;
            /**
             * Currentversionid
             * @description The version that a download returns. Null until a first version is clean.
             */
            currentVersionId: string | null;
            /**
             * Latestversionid
             * @description The user's own unscanned upload, else the current version. Use it as baseVersionId.
             */
            latestVersionId: string | null;
            /** Isencrypted */
            isEncrypted: boolean;
            /** Hasthumbnail */
            hasThumbnail: boolean;
            /** Isshared */
            isShared: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            capabilities: components["schemas"]["Capabilities"];
            /** Deletedbyname */
            deletedByName: string;
            /**
             * Purgeat
             * Format: date-time
             */
            purgeAt: string;
        };
        /**
         * OnConflict
         * @description What to do if the folder already holds the name.
         * @enum {string}
         */
        OnConflict: "replace" | "rename" | "fail";
        /** UploadSession */
        UploadSession: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Partsizebytes
             * @description The exact size of every part but the last.
             */
            partSizeBytes: number;
            /**
             * Receivedpartnumbers
             * @description Part numbers start at 1.
             */
            receivedPartNumbers: number[];
        };
        /** UploadSessionCreation */
        UploadSessionCreation: {
            /** Name */
            name: string;
            /**
             * Parentid
             * @description The default is the user's root.
             */
            parentId?: string | null;
            /**
             * Baseversionid
             * @description The version that a replacement is based on. If a newer one exists, both files are kept.
             */
            baseVersionId?: string | null;
            /** @default replace */
            onConflict?: components["schemas"]["OnConflict"];
            /**
             * Id
             * Format: uuid
             * @description Chosen by the client. Repeating the call returns the existing session.
             */
            id: string;
            /**
             * Nodeid
             * @description Like `id` of POST /uploads.
             */
            nodeId?: string | null;
            /** Sizebytes */
            sizeBytes: number;
        };
        /** Page[Version] */
        Page_Version_: {
            /** Items */
            items: components["schemas"]["Version"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Version */
        Version: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Nodeid
             * Format: uuid
             */
            nodeId: string;
            /** Number */
            number: number;
            /** Sizebytes */
            sizeBytes: number;
            /** Sha256 */
            sha256: string | null;
            /**
             * Authorid
             * Format: uuid
             */
            authorId: string;
            /** Authorname */
            authorName: string;
            source: components["schemas"]["VersionSource"];
            /** Restoredfromnumber */
            restoredFromNumber: number | null;
            scanState: components["schemas"]["ScanState"];
            /** Iscurrent */
            isCurrent: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * VersionSource
         * @enum {string}
         */
        VersionSource: "upload" | "newDocument" | "editor" | "restore" | "copy";
        /** ValidationErrorModel */
        ValidationErrorModel: {
            /**
             * Error Type
             * @description A computer-readable identifier of the error type.
             */
            type: string;
            /**
             * Location
             * @description The error's location as a list.
             */
            loc: unknown[];
            /**
             * Message
             * @description A human readable explanation of the error.
             */
            msg: string;
            /**
             * Input
             * @description The input provided for validation.
             */
            input: unknown;
            /**
             * URL
             * @description The URL to further information about the error.
             */
            url?: string | null;
            /**
             * Error context
             * @description An optional object which contains values required to render the error message.
             */
            ctx?: {
                [key: string]: unknown;
            } | null;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type ErrorResponse = components['schemas']['ErrorResponse'];
export type User = components['schemas']['User'];
export type Language = components['schemas']['Language'];
export type Role = components['schemas']['Role'];
export type UserSchool = components['schemas']['UserSchool'];
export type PreferencesUpdate = components['schemas']['PreferencesUpdate'];
export type School = components['schemas']['School'];
export type SchoolUpdate = components['schemas']['SchoolUpdate'];
export type PageSchoolUser = components['schemas']['Page_SchoolUser_'];
export type SchoolUser = components['schemas']['SchoolUser'];
export type UserState = components['schemas']['UserState'];
export type PageSchoolGroup = components['schemas']['Page_SchoolGroup_'];
export type SchoolGroup = components['schemas']['SchoolGroup'];
export type BulkQuotaUpdate = components['schemas']['BulkQuotaUpdate'];
export type QuotaUpdate = components['schemas']['QuotaUpdate'];
export type PageScanEvent = components['schemas']['Page_ScanEvent_'];
export type ScanEvent = components['schemas']['ScanEvent'];
export type ScanReason = components['schemas']['ScanReason'];
export type ScanResult = components['schemas']['ScanResult'];
export type PageAuditEvent = components['schemas']['Page_AuditEvent_'];
export type AuditAction = components['schemas']['AuditAction'];
export type AuditDetails = components['schemas']['AuditDetails'];
export type AuditEvent = components['schemas']['AuditEvent'];
export type SchoolOverview = components['schemas']['SchoolOverview'];
export type CategoryUsage = components['schemas']['CategoryUsage'];
export type DirectorySyncStatus = components['schemas']['DirectorySyncStatus'];
export type DriveUsage = components['schemas']['DriveUsage'];
export type StorageCategory = components['schemas']['StorageCategory'];
export type SyncResult = components['schemas']['SyncResult'];
export type PageSchoolSpace = components['schemas']['Page_SchoolSpace_'];
export type SchoolSpace = components['schemas']['SchoolSpace'];
export type SpaceType = components['schemas']['SpaceType'];
export type ManagerAssignment = components['schemas']['ManagerAssignment'];
export type PageSchoolLink = components['schemas']['Page_SchoolLink_'];
export type NodeKind = components['schemas']['NodeKind'];
export type SchoolLink = components['schemas']['SchoolLink'];
export type SharePermission = components['schemas']['SharePermission'];
export type PageAssignment = components['schemas']['Page_Assignment_'];
export type Assignment = components['schemas']['Assignment'];
export type AssignmentProgress = components['schemas']['AssignmentProgress'];
export type SubmissionStatus = components['schemas']['SubmissionStatus'];
export type SubmissionSummary = components['schemas']['SubmissionSummary'];
export type AssignmentCreation = components['schemas']['AssignmentCreation'];
export type AssignmentUpdate = components['schemas']['AssignmentUpdate'];
export type Submission = components['schemas']['Submission'];
export type ScanState = components['schemas']['ScanState'];
export type SubmissionState = components['schemas']['SubmissionState'];
export type SubmittedFile = components['schemas']['SubmittedFile'];
export type PageSubmissionSummary = components['schemas']['Page_SubmissionSummary_'];
export type AuthConfig = components['schemas']['AuthConfig'];
export type SignInResult = components['schemas']['SignInResult'];
export type SignInRequest = components['schemas']['SignInRequest'];
export type PageSession = components['schemas']['Page_Session_'];
export type Session = components['schemas']['Session'];
export type PageComment = components['schemas']['Page_Comment_'];
export type Comment = components['schemas']['Comment'];
export type CommentText = components['schemas']['CommentText'];
export type StorageUsage = components['schemas']['StorageUsage'];
export type EditSession = components['schemas']['EditSession'];
export type DeliveredUpdate = components['schemas']['DeliveredUpdate'];
export type ItemId = components['schemas']['ItemId'];
export type UnsentUpdate = components['schemas']['UnsentUpdate'];
export type InsertedImage = components['schemas']['InsertedImage'];
export type HealthResponse = components['schemas']['HealthResponse'];
export type PageNode = components['schemas']['Page_Node_'];
export type Capabilities = components['schemas']['Capabilities'];
export type DocumentType = components['schemas']['DocumentType'];
export type Node = components['schemas']['Node'];
export type NodeSort = components['schemas']['NodeSort'];
export type SortOrder = components['schemas']['SortOrder'];
export type NodeCreation = components['schemas']['NodeCreation'];
export type NodeDetail = components['schemas']['NodeDetail'];
export type Breadcrumb = components['schemas']['Breadcrumb'];
export type NodeUpdate = components['schemas']['NodeUpdate'];
export type NodeCopy = components['schemas']['NodeCopy'];
export type AccessCheckResult = components['schemas']['AccessCheckResult'];
export type AccessCheck = components['schemas']['AccessCheck'];
export type PageNotification = components['schemas']['Page_Notification_'];
export type Notification = components['schemas']['Notification'];
export type NotificationKind = components['schemas']['NotificationKind'];
export type NotificationSummary = components['schemas']['NotificationSummary'];
export type ReadMarker = components['schemas']['ReadMarker'];
export type TextPreview = components['schemas']['TextPreview'];
export type OpenedLink = components['schemas']['OpenedLink'];
export type PublicNode = components['schemas']['PublicNode'];
export type PublicPreviewType = components['schemas']['PublicPreviewType'];
export type PagePublicNode = components['schemas']['Page_PublicNode_'];
export type PageSearchResult = components['schemas']['Page_SearchResult_'];
export type LocationScope = components['schemas']['LocationScope'];
export type SearchLocation = components['schemas']['SearchLocation'];
export type SearchResult = components['schemas']['SearchResult'];
export type Snippet = components['schemas']['Snippet'];
export type TextRange = components['schemas']['TextRange'];
export type SearchType = components['schemas']['SearchType'];
export type SearchFilterOptions = components['schemas']['SearchFilterOptions'];
export type FilterOption = components['schemas']['FilterOption'];
export type PageStr = components['schemas']['Page_str_'];
export type PageGrantee = components['schemas']['Page_Grantee_'];
export type Grantee = components['schemas']['Grantee'];
export type GranteeType = components['schemas']['GranteeType'];
export type GroupKind = components['schemas']['GroupKind'];
export type PageSharedNode = components['schemas']['Page_SharedNode_'];
export type SharedNode = components['schemas']['SharedNode'];
export type ShareDirection = components['schemas']['ShareDirection'];
export type LinkPolicy = components['schemas']['LinkPolicy'];
export type LinkAvailability = components['schemas']['LinkAvailability'];
export type PageShare = components['schemas']['Page_Share_'];
export type Share = components['schemas']['Share'];
export type ShareCreation = components['schemas']['ShareCreation'];
export type ShareUpdate = components['schemas']['ShareUpdate'];
export type PageSpace = components['schemas']['Page_Space_'];
export type Space = components['schemas']['Space'];
export type SpaceRole = components['schemas']['SpaceRole'];
export type SpaceCreation = components['schemas']['SpaceCreation'];
export type SpaceUpdate = components['schemas']['SpaceUpdate'];
export type PageSpaceMember = components['schemas']['Page_SpaceMember_'];
export type SpaceMember = components['schemas']['SpaceMember'];
export type UserRoleUpdate = components['schemas']['UserRoleUpdate'];
export type GroupRoleUpdate = components['schemas']['GroupRoleUpdate'];
export type PageTrashEntry = components['schemas']['Page_TrashEntry_'];
export type TrashEntry = components['schemas']['TrashEntry'];
export type OnConflict = components['schemas']['OnConflict'];
export type UploadSession = components['schemas']['UploadSession'];
export type UploadSessionCreation = components['schemas']['UploadSessionCreation'];
export type PageVersion = components['schemas']['Page_Version_'];
export type Version = components['schemas']['Version'];
export type VersionSource = components['schemas']['VersionSource'];
export type ValidationErrorModel = components['schemas']['ValidationErrorModel'];
export type $defs = Record<string, never>;
export interface operations {
    get_current_user: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_preferences: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PreferencesUpdate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_school: {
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["School"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_school: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SchoolUpdate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["School"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    confirm_directory_sync: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_school_users: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                q?: string;
                role?: components["schemas"]["Role"] | null;
                groupId?: string | null;
                state?: components["schemas"]["UserState"] | null;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SchoolUser_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_school_groups: {
        parameters: {
            query?: {
                cursor?: string | null;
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SchoolGroup_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_user_quotas: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BulkQuotaUpdate"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_user_quota: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QuotaUpdate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out_user: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_user_storage: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_scan_events: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                q?: string;
                result?: components["schemas"]["ScanResult"] | null;
                reason?: components["schemas"]["ScanReason"] | null;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ScanEvent_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_audit_events: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                q?: string;
                action?: components["schemas"]["AuditAction"] | null;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_AuditEvent_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_school_overview: {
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SchoolOverview"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_school_spaces: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                q?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SchoolSpace_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_space_quota: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QuotaUpdate"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    assign_space_manager: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ManagerAssignment"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    restore_school_space: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_school_links: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                q?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SchoolLink_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revoke_school_link: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_space_assignments: {
        parameters: {
            query?: {
                cursor?: string | null;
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Assignment_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_assignment: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssignmentCreation"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Assignment"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_open_assignments: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Assignment_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_assignment: {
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Assignment"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_assignment: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_assignment: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssignmentUpdate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Assignment"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    open_submission: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Submission"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_submissions: {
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SubmissionSummary_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_submissions: {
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
            /** @description Raw bytes */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_submission: {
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Submission"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submit_assignment: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Submission"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    withdraw_submission: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Submission"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    return_submission: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Submission"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_auth_config: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthConfig"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    complete_sign_in: {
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_sessions: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Session_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revoke_session: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_comments: {
        parameters: {
            query?: {
                cursor?: string | null;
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Comment_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_comment: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CommentText"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comment"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_comment: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_comment: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CommentText"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comment"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_storage_usage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StorageUsage"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_edit_session: {
        parameters: {
            query?: {
                /** @description The default is the user's language. */
                language?: components["schemas"]["Language"] | null;
                /** @description The default is the device's theme. */
                theme?: ("light" | "dark") | null;
                mode?: "live" | "preview";
            };
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EditSession"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    add_unsent_update: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UnsentUpdate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeliveredUpdate"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    add_document_image: {
        parameters: {
            query: {
                generationId: string;
                name: string;
            };
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        /** @description Raw bytes */
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InsertedImage"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_readiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_liveness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_nodes: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description The default is the user's root. */
                parentId?: string | null;
                sort?: components["schemas"]["NodeSort"];
                order?: components["schemas"]["SortOrder"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Node_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_node: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NodeCreation"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Node"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_node: {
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NodeDetail"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_node: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NodeUpdate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Node"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    copy_node: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NodeCopy"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Node"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_node_access: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccessCheck"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccessCheckResult"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_notifications: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Notification_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_notification_summary: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSummary"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mark_notifications_read: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadMarker"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_thumbnail: {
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
            /** @description Raw bytes */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_text_preview: {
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TextPreview"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    open_link: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OpenedLink"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unlock_link: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Password */
                    password?: string | null;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OpenedLink"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_link_children: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                token: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_PublicNode_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_link_content: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Raw bytes */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    rescan_node: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Node"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    search_nodes: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description Every term must occur in the name, a tag or the content. Can be empty with a filter. */
                q?: string;
                type?: components["schemas"]["SearchType"] | null;
                spaceId?: string | null;
                tag?: string | null;
                ownerId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SearchResult_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_recent_files: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SearchResult_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_filter_options: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SearchFilterOptions"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    suggest_tags: {
        parameters: {
            query?: {
                q?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_str_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    search_grantees: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                q?: string;
                includeSpaces?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Grantee_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_shared_nodes: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                direction?: components["schemas"]["ShareDirection"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SharedNode_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_link_policy: {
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LinkPolicy"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_shares: {
        parameters: {
            query?: {
                cursor?: string | null;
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Share_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_share: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShareCreation"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Share"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revoke_share: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_share: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShareUpdate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Share"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    renew_share: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Share"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_spaces: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Space_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_space: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SpaceCreation"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Space"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_space: {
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Space"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_space: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_space: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SpaceUpdate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Space"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_space_members: {
        parameters: {
            query?: {
                cursor?: string | null;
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SpaceMember_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_space_user_role: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserRoleUpdate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SpaceMember"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_space_user: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_space_group_role: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
                groupId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GroupRoleUpdate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SpaceMember"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_space_group: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
                groupId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    renew_space_group: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
                groupId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SpaceMember"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_trash: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                /** @description The default is the user's personal drive. */
                spaceId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_TrashEntry_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    empty_trash: {
        parameters: {
            query?: {
                /** @description The default is the user's personal drive. */
                spaceId?: string | null;
            };
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_trash_entry: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upload_file: {
        parameters: {
            query: {
                name: string;
                /** @description The default is the user's root. */
                parentId?: string | null;
                /** @description The version that a replacement is based on. If a newer one exists, both files are kept. */
                baseVersionId?: string | null;
                onConflict?: components["schemas"]["OnConflict"];
                /** @description The id for a new file, or that of a file to replace even if it was renamed or moved. */
                id?: string | null;
            };
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        /** @description Raw bytes */
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Node"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_upload_session: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UploadSessionCreation"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadSession"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_upload_session: {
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadSession"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancel_upload_session: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upload_part: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
                number: number;
            };
            cookie?: never;
        };
        /** @description Raw bytes */
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    complete_upload_session: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Node"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_content: {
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
            /** @description Raw bytes */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description Raw bytes */
            206: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_versions: {
        parameters: {
            query?: {
                cursor?: string | null;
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
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Version_"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_version: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                number: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Raw bytes */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description Raw bytes */
            206: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    restore_version: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
                number: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Version"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
