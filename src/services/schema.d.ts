export interface paths {
    "/pings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record Pings */
        post: operations["record_pings"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/live": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Live Vehicles */
        get: operations["list_live_vehicles"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Alerts */
        get: operations["list_alerts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Alert Counts */
        get: operations["get_alert_counts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts/{id}": {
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
        /** Update Alert */
        patch: operations["update_alert"];
        trace?: never;
    };
    "/audit/entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Audit Entries */
        get: operations["list_audit_entries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/audit/actors": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Audit Actors */
        get: operations["list_audit_actors"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Log In */
        post: operations["log_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Password Reset
         * @description Answers alike whether or not the address has an account.
         */
        post: operations["request_password_reset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset/confirmation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm Password Reset */
        post: operations["confirm_password_reset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Refresh Access Token */
        post: operations["refresh_access_token"];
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
        /** Log Out */
        post: operations["log_out"];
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
        /** Get Current User */
        get: operations["get_current_user"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Change Password */
        post: operations["change_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checklists": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Checklists */
        get: operations["list_checklists"];
        put?: never;
        /** Publish Checklist */
        post: operations["publish_checklist"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/defects": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Defects */
        get: operations["list_defects"];
        put?: never;
        /** Report Defect */
        post: operations["report_defect"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/defects/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Defect */
        get: operations["get_defect"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/defects/{id}/repair": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record Repair */
        post: operations["record_repair"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/defects/{id}/no-repair-needed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record No Repair Needed */
        post: operations["record_no_repair_needed"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/defects/{id}/deferral": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Defer Defect */
        post: operations["defer_defect"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/defect-report-options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Defect Report Options */
        get: operations["get_defect_report_options"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stops/arrive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record Arrival */
        post: operations["record_arrival"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stops/fail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record Failure */
        post: operations["record_failure"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/load-sheets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record Load Sheet */
        post: operations["record_load_sheet"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pods": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record Pod */
        post: operations["record_pod"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pods/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Pod */
        get: operations["get_pod"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pods/{id}/signature": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Pod Signature */
        get: operations["get_pod_signature"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/diary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Diary
         * @description Defaults to the caller's diary for today and the 28 days before it.
         */
        get: operations["get_diary"];
        put?: never;
        /** Change Activity */
        post: operations["change_activity"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/driver/overview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Driver Overview */
        get: operations["get_driver_overview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/drivers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Drivers */
        get: operations["list_drivers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/drivers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Driver */
        get: operations["get_driver"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/drivers/{id}/shifts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Driver Shifts */
        get: operations["get_driver_shifts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Deletion
         * @description Deactivates the caller permanently and queues the erasure of their personal data.
         */
        post: operations["request_deletion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/evidence-exports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Evidence Exports */
        get: operations["list_evidence_exports"];
        put?: never;
        /** Request Evidence Export */
        post: operations["request_evidence_export"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/evidence-exports/{id}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Evidence Export */
        get: operations["download_evidence_export"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fatigue/drivers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Fleet Fatigue */
        get: operations["get_fleet_fatigue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fatigue/drivers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Driver Fatigue */
        get: operations["get_driver_fatigue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fatigue/breaches": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Breaches */
        get: operations["list_breaches"];
        put?: never;
        post?: never;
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
        /**
         * Check Liveness
         * @description Succeeds while the process answers requests, whatever the state of its dependencies.
         */
        get: operations["check_liveness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Check Health
         * @description Responds with 503 unless PostgreSQL is reachable and at this release's migration.
         */
        get: operations["check_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/vehicles/template": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Vehicle Template */
        get: operations["get_vehicle_template"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/vehicles/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Preview Vehicles */
        post: operations["preview_vehicles"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/vehicles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import Vehicles */
        post: operations["import_vehicles"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/users/template": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get User Template */
        get: operations["get_user_template"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/users/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Preview Users */
        post: operations["preview_users"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import Users */
        post: operations["import_users"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/stops/template": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Stop Template */
        get: operations["get_stop_template"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/stops/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Preview Stops */
        post: operations["preview_stops"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/stops": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import Stops */
        post: operations["import_stops"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Inspections */
        get: operations["list_inspections"];
        put?: never;
        /** Submit Walk Around */
        post: operations["submit_walk_around"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Inspection */
        get: operations["get_inspection"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{id}/signature": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Inspection Signature */
        get: operations["get_inspection_signature"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/shifts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List External Shifts */
        get: operations["list_external_shifts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/stops": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get External Stop */
        get: operations["get_external_stop"];
        /** Save External Stop */
        put: operations["save_external_stop"];
        post?: never;
        /** Cancel External Stop */
        delete: operations["cancel_external_stop"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/stops/{id}/photos/{photo_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get External Photo */
        get: operations["get_external_photo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/vehicles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List External Vehicles */
        get: operations["list_external_vehicles"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/defects": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List External Defects */
        get: operations["list_external_defects"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/service-records": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add External Service Record */
        post: operations["add_external_service_record"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/repairs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Propose External Repair */
        post: operations["propose_external_repair"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/integrations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Integrations */
        get: operations["list_integrations"];
        put?: never;
        /** Create Integration */
        post: operations["create_integration"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/integrations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Integration */
        put: operations["update_integration"];
        post?: never;
        /** Delete Integration */
        delete: operations["delete_integration"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/integrations/{id}/key": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Issue Api Key */
        post: operations["issue_api_key"];
        /** Revoke Api Key */
        delete: operations["revoke_api_key"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/integrations/{id}/check": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Check Connection */
        post: operations["check_connection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Operator */
        get: operations["get_operator"];
        /** Update Operator */
        put: operations["update_operator"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/setup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Setup Progress */
        get: operations["get_setup_progress"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payroll": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Payroll
         * @description One line per driver with work or a shift in the period, those that need attention first.
         */
        get: operations["get_payroll"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payroll/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Payroll */
        get: operations["export_payroll"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payroll/drivers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Pay Line */
        get: operations["get_pay_line"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payroll/approvals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Approve Pay Lines
         * @description Freezes each line's days that are unapproved or changed. Approves every line, or none.
         */
        post: operations["approve_pay_lines"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payroll/flags": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Flag Pay Line */
        post: operations["flag_pay_line"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payroll/distances": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Enter Pay Distance */
        post: operations["enter_pay_distance"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pay-rates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Pay Rates */
        get: operations["list_pay_rates"];
        put?: never;
        /** Add Pay Rate */
        post: operations["add_pay_rate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pay-rates/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Pay Rate */
        put: operations["update_pay_rate"];
        post?: never;
        /** Delete Pay Rate */
        delete: operations["delete_pay_rate"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/readiness": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Readiness
         * @description The four-weekly KPIs. `GET /fatigue/breaches` lists the records behind `breaches`.
         */
        get: operations["get_readiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/readiness/pre-trips": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Pre Trip Kpi Records
         * @description A period's shifts, those that missed a pre-trip first.
         */
        get: operations["list_pre_trip_kpi_records"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/readiness/repairs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Repair Kpi Records
         * @description A period's repaired defects, slowest first.
         */
        get: operations["list_repair_kpi_records"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/readiness/services": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Service Kpi Records
         * @description A period's scheduled services, overdue and late ones first.
         */
        get: operations["list_service_kpi_records"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/readiness/diary-days": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Diary Day Kpi Records
         * @description A period's work days, unconfirmed ones first.
         */
        get: operations["list_diary_day_kpi_records"];
        put?: never;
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
        /** List Reports */
        get: operations["list_reports"];
        put?: never;
        /** Submit Report */
        post: operations["submit_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Report */
        get: operations["get_report"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Advance Report */
        patch: operations["advance_report"];
        trace?: never;
    };
    "/route": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Route
         * @description The `detail` of `route_dimensions_missing` names each vehicle as "<rego> has no <fields>".
         */
        get: operations["get_route"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/runsheets/{id}/route": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Route Run Sheet
         * @description Route from the depot through the stops and back, and store the distance as plannedKm.
         */
        post: operations["route_run_sheet"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/runsheets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Run Sheets */
        get: operations["list_run_sheets"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/runsheets/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Run Sheet */
        get: operations["get_run_sheet"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/runsheets/{id}/stops": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add Stop */
        post: operations["add_stop"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/runsheets/{id}/order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Reorder Stops */
        put: operations["reorder_stops"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/runsheets/{id}/distance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Planned Distance */
        put: operations["set_planned_distance"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stops/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Stop */
        put: operations["update_stop"];
        post?: never;
        /** Remove Stop */
        delete: operations["remove_stop"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedule": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Schedule */
        get: operations["get_schedule"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedule/availability": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Availability */
        get: operations["get_availability"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedule/check": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Check Plan */
        post: operations["check_plan"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedule/copy": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Preview Week Copy */
        get: operations["preview_week_copy"];
        put?: never;
        /** Copy Week */
        post: operations["copy_week"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedule/shifts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Shift */
        post: operations["create_shift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedule/shifts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Scheduled Shift */
        get: operations["get_scheduled_shift"];
        /** Update Shift */
        put: operations["update_shift"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedule/shifts/{id}/swap": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace Vehicle */
        post: operations["replace_vehicle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedule/shifts/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel Shift */
        post: operations["cancel_shift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/service-records": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add Service Record */
        post: operations["add_service_record"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/service-records/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Correct Service Record */
        put: operations["correct_service_record"];
        post?: never;
        /** Remove Service Record */
        delete: operations["remove_service_record"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start Shift */
        post: operations["start_shift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/swap": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Swap Vehicles */
        post: operations["swap_vehicles"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/close": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Close Shift */
        post: operations["close_shift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Shift By Id */
        get: operations["get_shift_by_id"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/{id}/close": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Close Shift As Manager */
        post: operations["close_shift_as_manager"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Sites */
        get: operations["list_sites"];
        put?: never;
        /** Save Site */
        post: operations["save_site"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Site */
        delete: operations["delete_site"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sync Items */
        post: operations["sync_items"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rejected-items/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Rejected Item */
        get: operations["get_rejected_item"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/camera-events/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Camera Event */
        get: operations["get_camera_event"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/positions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record External Positions */
        post: operations["record_external_positions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/camera-events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record External Camera Event */
        post: operations["record_external_camera_event"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/traccar/positions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record Traccar Position */
        post: operations["record_traccar_position"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/traccar/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record Traccar Event */
        post: operations["record_traccar_event"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/today": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Today */
        get: operations["get_today"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/today/deliveries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Today Deliveries */
        get: operations["get_today_deliveries"];
        put?: never;
        post?: never;
        delete?: never;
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
        /** Upload Photo */
        post: operations["upload_photo"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Photo */
        get: operations["get_photo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Users */
        get: operations["list_users"];
        put?: never;
        /**
         * Create User
         * @description E-mails the user a one-time password.
         */
        post: operations["create_user"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/mail-status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Mail Status */
        get: operations["get_mail_status"];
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
        /** Get User */
        get: operations["get_user"];
        /** Update User */
        put: operations["update_user"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/role": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change User Role */
        put: operations["change_user_role"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/invitation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Resend Invitation */
        post: operations["resend_invitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/deactivation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Deactivate User */
        post: operations["deactivate_user"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/reactivation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reactivate User */
        post: operations["reactivate_user"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Vehicles */
        get: operations["list_vehicles"];
        put?: never;
        /** Register Vehicle */
        post: operations["register_vehicle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Vehicle */
        get: operations["get_vehicle"];
        /** Update Vehicle */
        put: operations["update_vehicle"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/overview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Vehicle Overview */
        get: operations["get_vehicle_overview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/timeline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Vehicle Timeline */
        get: operations["list_vehicle_timeline"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/odometer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Odometer */
        put: operations["save_odometer"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Archive Vehicle */
        post: operations["archive_vehicle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Restore Vehicle */
        post: operations["restore_vehicle"];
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
         * Activity
         * @enum {string}
         */
        Activity: "work" | "drive" | "rest";
        /**
         * ActivityChange
         * @description An entry that lasts until the next one starts.
         */
        ActivityChange: {
            /** Startodo */
            startOdo?: number | null;
            /** Lat */
            lat?: number | null;
            /** Lng */
            lng?: number | null;
            /** Note */
            note?: string | null;
            activity: components["schemas"]["Activity"];
            /**
             * Start
             * Format: date-time
             */
            start: string;
            /** Vehicleid */
            vehicleId?: string | null;
            /**
             * Isstationary
             * @default true
             */
            isStationary: boolean;
            /**
             * Isotheremployer
             * @default false
             */
            isOtherEmployer: boolean;
            /**
             * Id
             * Format: uuid
             * @description Idempotency key, generated by the client.
             */
            id: string;
            /**
             * Recordedat
             * @description Defaults to the server's time.
             */
            recordedAt?: string | null;
            /**
             * End
             * @description Only table diary_corrections accepts an end.
             */
            end?: null;
            /**
             * Correctsid
             * @description Use table diary_corrections.
             */
            correctsId?: null;
        };
        /** AffectedShift */
        AffectedShift: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            driver: components["schemas"]["PersonSummary"];
            /**
             * Plannedstart
             * Format: date-time
             */
            plannedStart: string;
            /**
             * Plannedend
             * Format: date-time
             */
            plannedEnd: string;
        };
        /** Alert */
        Alert: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["AlertKind"];
            /** Condition */
            condition: string;
            subjectType: components["schemas"]["AlertSubjectType"];
            /**
             * Subjectid
             * Format: uuid
             */
            subjectId: string;
            severity: components["schemas"]["AlertSeverity"];
            status: components["schemas"]["AlertStatus"];
            /** Title */
            title: string;
            /** Message */
            message: string;
            /** Dueat */
            dueAt: string | null;
            /**
             * Raisedat
             * Format: date-time
             */
            raisedAt: string;
            /** Acknowledgedat */
            acknowledgedAt: string | null;
            /** Resolvedat */
            resolvedAt: string | null;
            /** Inspectionid */
            inspectionId: string | null;
            /** Driverid */
            driverId: string | null;
        };
        /**
         * AlertCounts
         * @description Alerts that nobody has acknowledged, and how many of those are critical.
         */
        AlertCounts: {
            /** Open */
            open: number;
            /** Critical */
            critical: number;
        };
        /**
         * AlertKind
         * @enum {string}
         */
        AlertKind: "fatigue" | "licence" | "service" | "defect" | "rego" | "shift" | "sync" | "report" | "camera";
        /** AlertPage */
        AlertPage: {
            /** Items */
            items: components["schemas"]["Alert"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * AlertSeverity
         * @enum {string}
         */
        AlertSeverity: "info" | "warn" | "critical";
        /**
         * AlertStatus
         * @enum {string}
         */
        AlertStatus: "open" | "acknowledged" | "resolved";
        /**
         * AlertSubjectType
         * @enum {string}
         */
        AlertSubjectType: "defect" | "vehicle" | "driver" | "shift" | "rejected_item" | "report" | "camera_event";
        /** AlertUpdate */
        AlertUpdate: {
            /**
             * Status
             * @enum {string}
             */
            status: "acknowledged" | "resolved";
        };
        /** AuditActor */
        AuditActor: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
        };
        /** AuditActorList */
        AuditActorList: {
            /** Items */
            items: components["schemas"]["AuditActor"][];
        };
        /** AuditEntry */
        AuditEntry: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** @description Null when the system acted. */
            actor: components["schemas"]["AuditActor"] | null;
            /** Action */
            action: string;
            /** Subjecttable */
            subjectTable: string;
            /**
             * Subjectid
             * Format: uuid
             */
            subjectId: string;
            /** Subjectlabel */
            subjectLabel: string | null;
            /** Details */
            details: {
                [key: string]: unknown;
            };
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
        };
        /** AuditPage */
        AuditPage: {
            /** Items */
            items: components["schemas"]["AuditEntry"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Availability */
        Availability: {
            /** Drivers */
            drivers: components["schemas"]["DriverAvailability"][];
            /** Vehicles */
            vehicles: components["schemas"]["VehicleAvailability"][];
        };
        /**
         * Blocker
         * @description Why a line cannot be approved. Each value is also the code of the refusal.
         * @enum {string}
         */
        Blocker: "pay_entry_open" | "pay_shift_open" | "pay_rate_missing" | "pay_distance_unknown";
        /** Body_import_stops */
        Body_import_stops: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** Body_import_users */
        Body_import_users: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** Body_import_vehicles */
        Body_import_vehicles: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** Body_preview_stops */
        Body_preview_stops: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** Body_preview_users */
        Body_preview_users: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** Body_preview_vehicles */
        Body_preview_vehicles: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** Body_upload_photo */
        Body_upload_photo: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** Breach */
        Breach: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            driver: components["schemas"]["PersonSummary"];
            /** Timezone */
            timeZone: string;
            /** Rule */
            rule: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "max_work" | "min_rest" | "night_rest";
            /**
             * Periodstart
             * Format: date-time
             */
            periodStart: string;
            /**
             * Periodend
             * Format: date-time
             */
            periodEnd: string;
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            /**
             * Day
             * Format: date
             */
            day: string;
            /** Actualminutes */
            actualMinutes: number | null;
            /** Nightrestcount */
            nightRestCount: number | null;
            /** Riskcategory */
            riskCategory: ("minor" | "substantial" | "severe" | "critical") | null;
            /** Removedat */
            removedAt: string | null;
        };
        /** BreachPage */
        BreachPage: {
            /** Items */
            items: components["schemas"]["Breach"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** CameraEntry */
        CameraEntry: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "camera";
            record: components["schemas"]["CameraEventSummary"];
        };
        /** CameraEvent */
        CameraEvent: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            severity: components["schemas"]["AlertSeverity"];
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            driver: components["schemas"]["PersonSummary"] | null;
            vehicle: components["schemas"]["VehicleSummary"];
            /** Description */
            description: string | null;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Speedkmh */
            speedKmh: number | null;
            /** Sourcename */
            sourceName: string;
            /**
             * Relatedevents
             * @description The first other events of its burst, most severe first, then newest.
             */
            relatedEvents: components["schemas"]["CameraEventSummary"][];
            /** Relatedeventcount */
            relatedEventCount: number;
        };
        /** CameraEventSummary */
        CameraEventSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            severity: components["schemas"]["AlertSeverity"];
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            driver: components["schemas"]["PersonSummary"] | null;
        };
        /** Checklist */
        Checklist: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            vehicleType: components["schemas"]["VehicleType"];
            /** Version */
            version: number;
            /** Items */
            items: components["schemas"]["ChecklistItem"][];
        };
        /** ChecklistDetail */
        ChecklistDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            vehicleType: components["schemas"]["VehicleType"];
            /** Version */
            version: number;
            /** Items */
            items: components["schemas"]["ChecklistItem"][];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Requiredcodes
             * @description Items that cannot be removed or renamed.
             */
            requiredCodes: string[];
        };
        /** ChecklistDraft */
        ChecklistDraft: {
            vehicleType: components["schemas"]["VehicleType"];
            /**
             * Baseversion
             * @description The version that was edited.
             */
            baseVersion: number;
            /** Items */
            items: components["schemas"]["ChecklistItemDraft"][];
        };
        /** ChecklistItem */
        ChecklistItem: {
            /** Code */
            code: string;
            /** Label */
            label: string;
            /** Guidance */
            guidance: string;
            /** Commonfaults */
            commonFaults: string[];
        };
        /** ChecklistItemDraft */
        ChecklistItemDraft: {
            /**
             * Code
             * @description Null for a new item.
             */
            code?: string | null;
            /** Label */
            label: string;
            /** Guidance */
            guidance: string;
            /**
             * Commonfaults
             * @default []
             */
            commonFaults: string[];
        };
        /** ChecklistList */
        ChecklistList: {
            /** Items */
            items: components["schemas"]["ChecklistDetail"][];
        };
        /** ConnectionCheck */
        ConnectionCheck: {
            /**
             * Errorcode
             * @description Null when the check succeeded.
             */
            errorCode: string | null;
            /** Errordetail */
            errorDetail: string | null;
        };
        /** CurrentUser */
        CurrentUser: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Operatorid
             * Format: uuid
             */
            operatorId: string;
            role: components["schemas"]["Role"];
            /** Name */
            name: string;
            /** Email */
            email: string;
            /** Phone */
            phone: string | null;
            /** Licenceno */
            licenceNo: string | null;
            /** Licenceexpiry */
            licenceExpiry: string | null;
            /** Timezone */
            timeZone: string;
            /** Mustchangepassword */
            mustChangePassword: boolean;
            /** Operatorname */
            operatorName: string;
            /** Officephone */
            officePhone: string | null;
        };
        /** Defect */
        Defect: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
            /** Itemcode */
            itemCode: string;
            /** Itemlabel */
            itemLabel: string;
            severity: components["schemas"]["DefectSeverity"];
            status: components["schemas"]["DefectStatus"];
            /** Note */
            note: string;
            /**
             * Reportedat
             * Format: date-time
             */
            reportedAt: string;
            /** Deferreduntil */
            deferredUntil: string | null;
            /** Repairedat */
            repairedAt: string | null;
            /** Repairwork */
            repairWork: string | null;
            vehicle: components["schemas"]["VehicleSummary"];
            /** Outofservicesince */
            outOfServiceSince: string | null;
            /**
             * Reportcount
             * @description Reports and disputes. A decision must repeat it.
             */
            reportCount: number;
            /**
             * Events
             * @description In order of arrival.
             */
            events: components["schemas"]["DefectEvent"][];
            /**
             * Othermajordefects
             * @description Open ones on the same vehicle.
             */
            otherMajorDefects: components["schemas"]["KnownDefect"][];
            /** Affectedshifts */
            affectedShifts: components["schemas"]["AffectedShift"][];
            repairProposal: components["schemas"]["RepairProposal"] | null;
        };
        /** DefectEntry */
        DefectEntry: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "defect";
            record: components["schemas"]["KnownDefect"];
        };
        /** DefectEvent */
        DefectEvent: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["DefectEventKind"];
            actor: components["schemas"]["PersonSummary"];
            /**
             * Actorname
             * @description The actor's name when the event was signed.
             */
            actorName: string;
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
            /**
             * Isstale
             * @description The event arrived too late to change the defect.
             */
            isStale: boolean;
            severity: components["schemas"]["DefectSeverity"] | null;
            /** Note */
            note: string | null;
            signature: components["schemas"]["Signature"] | null;
            /** Inspectionid */
            inspectionId: string | null;
            /** Repairer */
            repairer: string | null;
            /** Cost */
            cost: number | string | null;
            /** Deferreduntil */
            deferredUntil: string | null;
            /** Photos */
            photos: components["schemas"]["Photo"][];
        };
        /**
         * DefectEventKind
         * @enum {string}
         */
        DefectEventKind: "reported" | "deferred" | "repaired" | "no_repair_needed" | "confirmed" | "disputed";
        /** DefectPage */
        DefectPage: {
            /** Items */
            items: components["schemas"]["DefectSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** DefectReportCreate */
        DefectReportCreate: {
            /**
             * Id
             * Format: uuid
             * @description Idempotency key, generated by the client.
             */
            id: string;
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
            /** Itemcode */
            itemCode: string;
            severity: components["schemas"]["DefectSeverity"];
            /** Note */
            note: string;
            /**
             * Photos
             * @default []
             */
            photos: components["schemas"]["PhotoReference"][];
            /**
             * Reportedat
             * Format: date-time
             */
            reportedAt: string;
            /** Lat */
            lat?: number | null;
            /** Lng */
            lng?: number | null;
            signature?: components["schemas"]["Signature"] | null;
        };
        /** DefectReportOptions */
        DefectReportOptions: {
            vehicle: components["schemas"]["VehicleSummary"];
            checklist: components["schemas"]["Checklist"];
        };
        /** DefectReportResult */
        DefectReportResult: {
            /**
             * Defectid
             * Format: uuid
             */
            defectId: string;
        };
        /**
         * DefectSeverity
         * @enum {string}
         */
        DefectSeverity: "minor" | "major";
        /**
         * DefectStatus
         * @enum {string}
         */
        DefectStatus: "open" | "deferred" | "repaired" | "no_repair_needed" | "confirmed";
        /** DefectSummary */
        DefectSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
            /** Itemcode */
            itemCode: string;
            /** Itemlabel */
            itemLabel: string;
            severity: components["schemas"]["DefectSeverity"];
            status: components["schemas"]["DefectStatus"];
            /** Note */
            note: string;
            /**
             * Reportedat
             * Format: date-time
             */
            reportedAt: string;
            /** Deferreduntil */
            deferredUntil: string | null;
            /** Repairedat */
            repairedAt: string | null;
            /** Repairwork */
            repairWork: string | null;
            vehicle: components["schemas"]["VehicleSummary"];
            /** Outofservicesince */
            outOfServiceSince: string | null;
        };
        /** DeferralCreate */
        DeferralCreate: {
            /**
             * Seenreportcount
             * @description The reportCount that the manager reviewed.
             */
            seenReportCount: number;
            /**
             * Deferreduntil
             * Format: date
             */
            deferredUntil: string;
            /** Note */
            note: string;
            signature?: components["schemas"]["Signature"] | null;
        };
        /** DeletionRequest */
        DeletionRequest: {
            /** Currentpassword */
            currentPassword: string;
        };
        /** DeliveryProof */
        DeliveryProof: {
            /** Receivername */
            receiverName: string | null;
            /** Unavailablereason */
            unavailableReason: string | null;
            /**
             * Capturedat
             * Format: date-time
             */
            capturedAt: string;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Signaturesvg */
            signatureSvg: string | null;
            /** Photoids */
            photoIds: string[];
        };
        /** DeliveryResult */
        DeliveryResult: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["StopStatus"];
            /** Arrivedat */
            arrivedAt: string | null;
            /** Deliveredat */
            deliveredAt: string | null;
            /** Failedat */
            failedAt: string | null;
            /**
             * Failurereason
             * @description Kept after a later delivery.
             */
            failureReason: string | null;
            /**
             * Reference
             * @description Null for a stop that this caller did not create.
             */
            reference: string | null;
            /**
             * Shiftid
             * Format: uuid
             */
            shiftId: string;
            /** Sitename */
            siteName: string;
            /** Consignmentno */
            consignmentNo: string | null;
            proof: components["schemas"]["DeliveryProof"] | null;
        };
        /** Diary */
        Diary: {
            driver: components["schemas"]["DiaryDriver"];
            /**
             * Entries
             * @description The entries of the range, the one before and the one after, with originals.
             */
            entries: components["schemas"]["DiaryEntry"][];
            /**
             * Confirmations
             * @description The latest of each day.
             */
            confirmations: components["schemas"]["DiaryConfirmation"][];
            /** Hasearlierentries */
            hasEarlierEntries: boolean;
        };
        /** DiaryConfirmation */
        DiaryConfirmation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            signature: components["schemas"]["Signature"];
            /**
             * Confirmedat
             * Format: date-time
             */
            confirmedAt: string;
        };
        /** DiaryDayKpiPage */
        DiaryDayKpiPage: {
            /** Items */
            items: components["schemas"]["DiaryDayKpiRecord"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** DiaryDayKpiRecord */
        DiaryDayKpiRecord: {
            /**
             * Day
             * Format: date
             */
            day: string;
            /**
             * Driverid
             * Format: uuid
             */
            driverId: string;
            /** Drivername */
            driverName: string;
            /** Ismissed */
            isMissed: boolean;
        };
        /** DiaryDriver */
        DiaryDriver: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Licenceno */
            licenceNo: string | null;
            /** Timezone */
            timeZone: string;
            /** Lastsyncedat */
            lastSyncedAt: string | null;
        };
        /** DiaryEntry */
        DiaryEntry: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            activity: components["schemas"]["Activity"];
            /**
             * Start
             * Format: date-time
             */
            start: string;
            /**
             * End
             * @description Null when the entry lasts until the next one starts.
             */
            end: string | null;
            /** Startodo */
            startOdo: number | null;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Vehicleid */
            vehicleId: string | null;
            /** Rego */
            rego: string | null;
            /** Correctsid */
            correctsId: string | null;
            /** Reason */
            reason: string | null;
            /** Note */
            note: string | null;
            /** Isstationary */
            isStationary: boolean;
            /** Isotheremployer */
            isOtherEmployer: boolean;
            /**
             * Isremoved
             * @description Removes the entry correctsId, and replaces it with none.
             */
            isRemoved: boolean;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
        };
        /**
         * DistanceSource
         * @enum {string}
         */
        DistanceSource: "route" | "manager";
        /** DriverAvailability */
        DriverAvailability: {
            driver: components["schemas"]["PersonSummary"];
            problem: components["schemas"]["Problem"] | null;
        };
        /** DriverFatigue */
        DriverFatigue: {
            driver: components["schemas"]["PersonSummary"];
            /** Timezone */
            timeZone: string;
            /** Lastsyncedat */
            lastSyncedAt: string | null;
            /** Isonshift */
            isOnShift: boolean;
            /** @description Null when the diary has no entry. */
            state: components["schemas"]["FatigueState"] | null;
            /**
             * Limits
             * @description Empty when the diary has no entry.
             */
            limits: components["schemas"]["FatigueLimit"][];
        };
        /** DriverFatigueSummary */
        DriverFatigueSummary: {
            driver: components["schemas"]["PersonSummary"];
            /** Timezone */
            timeZone: string;
            /** Lastsyncedat */
            lastSyncedAt: string | null;
            /** Isonshift */
            isOnShift: boolean;
            /** @description Null when the diary has no entry. */
            state: components["schemas"]["FatigueState"] | null;
        };
        /**
         * DriverOverview
         * @description Everything that a driver's phone needs to work offline.
         */
        DriverOverview: {
            /** Shifts */
            shifts: components["schemas"]["Shift"][];
            /** Vehicles */
            vehicles: components["schemas"]["VehicleSummary"][];
            /** Checklists */
            checklists: components["schemas"]["Checklist"][];
            /** Defects */
            defects: components["schemas"]["KnownDefect"][];
            /** Inspections */
            inspections: components["schemas"]["InspectionSummary"][];
            /** Alerts */
            alerts: components["schemas"]["Alert"][];
        };
        /** DriverPage */
        DriverPage: {
            /** Items */
            items: components["schemas"]["DriverSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** DriverProfile */
        DriverProfile: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Phone */
            phone: string | null;
            /** Licenceno */
            licenceNo: string | null;
            /** Licenceexpiry */
            licenceExpiry: string | null;
            /** Timezone */
            timeZone: string;
            /** Active */
            active: boolean;
            /** Lastsyncedat */
            lastSyncedAt: string | null;
        };
        /** DriverShift */
        DriverShift: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Requestedshiftid
             * @description The shiftId of the start. It differs from id when that shift had been cancelled, reassigned or closed. Swaps and closes accept either.
             */
            requestedShiftId: string | null;
            driver: components["schemas"]["PersonSummary"];
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
            /** Trailerids */
            trailerIds: string[];
            /** Plannedstart */
            plannedStart: string | null;
            /** Plannedend */
            plannedEnd: string | null;
            status: components["schemas"]["ShiftStatus"];
            /** Startedat */
            startedAt: string | null;
            /** Closedat */
            closedAt: string | null;
            /** Startodometerkm */
            startOdometerKm: number | null;
            /** Endodometerkm */
            endOdometerKm: number | null;
            /** Isposttripskipped */
            isPostTripSkipped: boolean;
            /** Posttripskipreason */
            postTripSkipReason: string | null;
            /** Vehicles */
            vehicles: components["schemas"]["VehicleSummary"][];
        };
        /** DriverShifts */
        DriverShifts: {
            current: components["schemas"]["DriverShift"] | null;
            next: components["schemas"]["DriverShift"] | null;
            /** Recent */
            recent: components["schemas"]["DriverShift"][];
        };
        /** DriverSummary */
        DriverSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Phone */
            phone: string | null;
            /** Licenceno */
            licenceNo: string | null;
            /** Licenceexpiry */
            licenceExpiry: string | null;
            /** Timezone */
            timeZone: string;
            /** Active */
            active: boolean;
            /** Lastsyncedat */
            lastSyncedAt: string | null;
            /** Isonshift */
            isOnShift: boolean;
        };
        /**
         * Earnings
         * @description The three amounts add up to `amount` exactly.
         */
        Earnings: {
            /** Ordinaryhours */
            ordinaryHours: number;
            /** Overtimehours */
            overtimeHours: number;
            /** Ordinaryamount */
            ordinaryAmount: number | string;
            /** Overtimeamount */
            overtimeAmount: number | string;
            /** Distanceamount */
            distanceAmount: number | string;
            /** Amount */
            amount: number | string;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Detail */
            detail: string;
        };
        /** EvidenceExport */
        EvidenceExport: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * From
             * Format: date
             */
            from: string;
            /**
             * To
             * Format: date
             */
            to: string;
            /** Requestedbyname */
            requestedByName: string;
            /**
             * Requestedat
             * Format: date-time
             */
            requestedAt: string;
            status: components["schemas"]["ExportStatus"];
            /** Progresspercent */
            progressPercent: number;
            /** Recordcount */
            recordCount: number | null;
            /**
             * Pendingphotocount
             * @description Photos whose files were not available.
             */
            pendingPhotoCount: number | null;
            /** Sizebytes */
            sizeBytes: number | null;
            /** Expiresat */
            expiresAt: string | null;
            /** Filename */
            fileName: string;
        };
        /** EvidenceExportCreate */
        EvidenceExportCreate: {
            /**
             * From
             * Format: date
             */
            from: string;
            /**
             * To
             * Format: date
             * @description Inclusive, and at most 366 days in all.
             */
            to: string;
        };
        /** EvidenceExportPage */
        EvidenceExportPage: {
            /** Items */
            items: components["schemas"]["EvidenceExport"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * ExportStatus
         * @enum {string}
         */
        ExportStatus: "queued" | "building" | "ready" | "failed" | "expired";
        /** ExternalCameraEvent */
        ExternalCameraEvent: {
            /**
             * Reference
             * @description The caller's id. A repeat returns the first event.
             */
            reference: string;
            /** Title */
            title: string;
            severity: components["schemas"]["AlertSeverity"];
            /**
             * Occurredat
             * Format: date-time
             * @description A future time is stored as the time of receipt.
             */
            occurredAt: string;
            /** Description */
            description?: string | null;
            /** Lat */
            lat?: number | null;
            /** Lng */
            lng?: number | null;
            /** Speedkmh */
            speedKmh?: number | null;
            /** Telematicsid */
            telematicsId: string;
        };
        /** ExternalDefect */
        ExternalDefect: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            vehicle: components["schemas"]["VehicleSummary"];
            /** Itemlabel */
            itemLabel: string;
            severity: components["schemas"]["DefectSeverity"];
            status: components["schemas"]["DefectStatus"];
            /** Note */
            note: string;
            /**
             * Reportedat
             * Format: date-time
             */
            reportedAt: string;
            /** Deferreduntil */
            deferredUntil: string | null;
            /** Repairedat */
            repairedAt: string | null;
        };
        /** ExternalPosition */
        ExternalPosition: {
            /** Telematicsid */
            telematicsId: string;
            /**
             * Ts
             * Format: date-time
             */
            ts: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Speedkmh */
            speedKmh?: number | null;
            /** Headingdeg */
            headingDeg?: number | null;
            /** Accuracym */
            accuracyM?: number | null;
            /** Odometerkm */
            odometerKm?: number | null;
        };
        /** ExternalPositionBatch */
        ExternalPositionBatch: {
            /** Positions */
            positions: components["schemas"]["ExternalPosition"][];
        };
        /**
         * ExternalRepair
         * @description A repair for a manager to review. Only their signature returns a vehicle to service.
         */
        ExternalRepair: {
            /** Reference */
            reference: string;
            /**
             * Defectid
             * Format: uuid
             */
            defectId: string;
            /** Repairer */
            repairer: string;
            /** Work */
            work: string;
            /** Cost */
            cost?: number | string | null;
        };
        /** ExternalShift */
        ExternalShift: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["ShiftStatus"];
            /** Plannedstart */
            plannedStart: string | null;
            /** Plannedend */
            plannedEnd: string | null;
            /** Drivername */
            driverName: string;
            /**
             * Regos
             * @description The powered vehicle first.
             */
            regos: string[];
        };
        /** ExternalShiftList */
        ExternalShiftList: {
            /** Items */
            items: components["schemas"]["ExternalShift"][];
        };
        /** ExternalStop */
        ExternalStop: {
            /** Consignmentno */
            consignmentNo?: string | null;
            /** Items */
            items?: string | null;
            /** Weightkg */
            weightKg?: number | null;
            /** Lat */
            lat?: number | null;
            /** Lng */
            lng?: number | null;
            /** Sitename */
            siteName: string;
            /** Address */
            address: string;
            /** Contactphone */
            contactPhone?: string | null;
            /** Instructions */
            instructions?: string | null;
            /** Windowstart */
            windowStart?: string | null;
            /** Windowend */
            windowEnd?: string | null;
            /**
             * Shouldsavesite
             * @description Also save the site for reuse.
             * @default false
             */
            shouldSaveSite: boolean;
            /**
             * Reference
             * @description The caller's id. Sending it again updates the stop.
             */
            reference: string;
            /**
             * Shiftid
             * Format: uuid
             */
            shiftId: string;
        };
        /** ExternalVehicle */
        ExternalVehicle: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Rego */
            rego: string;
            type: components["schemas"]["VehicleType"];
            /** Make */
            make: string;
            /** Model */
            model: string;
            status: components["schemas"]["VehicleStatus"];
            /** Odometerkm */
            odometerKm: number;
            /** Telematicsid */
            telematicsId: string | null;
            /** Nextservicekm */
            nextServiceKm: number | null;
            /** Nextservicedate */
            nextServiceDate: string | null;
        };
        /** FailedStop */
        FailedStop: {
            /**
             * Shiftid
             * Format: uuid
             */
            shiftId: string;
            /** Sitename */
            siteName: string;
            /** Drivername */
            driverName: string;
        };
        /** FatigueLimit */
        FatigueLimit: {
            /** Rule */
            rule: string;
            /** Minutesremaining */
            minutesRemaining: number;
            /** Maxworkminutes */
            maxWorkMinutes: number;
            /** Ishistoryunknown */
            isHistoryUnknown: boolean;
        };
        /** FatigueState */
        FatigueState: {
            /**
             * Activity
             * @enum {string}
             */
            activity: "work" | "drive" | "rest";
            /**
             * Activitysince
             * Format: date-time
             */
            activitySince: string;
            /**
             * Rule
             * @description The limit that comes first.
             */
            rule: string;
            /**
             * Restdueat
             * @description Set during work.
             */
            restDueAt: string | null;
            /**
             * Workallowedat
             * @description Set during a rest that must continue.
             */
            workAllowedAt: string | null;
            /** Alertseverity */
            alertSeverity: ("warn" | "critical") | null;
            /**
             * Isdiaryunchanged
             * @description No change for 14 h, at work or on shift.
             */
            isDiaryUnchanged: boolean;
        };
        /** FieldError */
        FieldError: {
            /** Path */
            path: string;
            /** Message */
            message: string;
        };
        /** FleetFatigue */
        FleetFatigue: {
            /**
             * Items
             * @description Active drivers, most urgent first.
             */
            items: components["schemas"]["DriverFatigueSummary"][];
        };
        /** HealthStatus */
        HealthStatus: {
            /**
             * Isredisavailable
             * @description Without Redis, records are still saved, but live updates and jobs pause.
             */
            isRedisAvailable: boolean;
        };
        /** ImportReport */
        ImportReport: {
            /**
             * Isimported
             * @description False for a preview, and for a file with any error.
             */
            isImported: boolean;
            /**
             * Fileerror
             * @description Why no row was read, in the user's words.
             */
            fileError: string | null;
            /** Ignoredcolumns */
            ignoredColumns: string[];
            /** Rows */
            rows: components["schemas"]["RowReport"][];
        };
        /** Inspection */
        Inspection: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Walkaroundid
             * Format: uuid
             */
            walkAroundId: string;
            kind: components["schemas"]["InspectionKind"];
            /** Shiftid */
            shiftId: string | null;
            vehicle: components["schemas"]["VehicleSummary"];
            driver: components["schemas"]["PersonSummary"];
            /** Odometerkm */
            odometerKm: number | null;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /**
             * Signedat
             * Format: date-time
             */
            signedAt: string;
            result: components["schemas"]["InspectionResult"];
            /** Majordefect */
            majorDefect: boolean;
            /** Defectcount */
            defectCount: number;
            /** Flags */
            flags: components["schemas"]["InspectionFlag"][];
            /** Items */
            items: components["schemas"]["InspectionItem"][];
            /** Repairreviews */
            repairReviews: components["schemas"]["RepairReview"][];
            signature: components["schemas"]["Signature"];
            /** Signatureuri */
            signatureUri: string;
            /** Fittodrive */
            fitToDrive: boolean | null;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
            /** Contenthash */
            contentHash: string;
            /** Checklistversion */
            checklistVersion: number;
            /** Driverlicenceno */
            driverLicenceNo: string | null;
            /** Otherinspections */
            otherInspections: components["schemas"]["InspectionSummary"][];
        };
        /** InspectionCreate */
        InspectionCreate: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
            /**
             * Checklistid
             * Format: uuid
             */
            checklistId: string;
            /** Items */
            items: components["schemas"]["ItemAnswer"][];
            /**
             * Repairreviews
             * @default []
             */
            repairReviews: components["schemas"]["RepairReviewCreate"][];
        };
        /** InspectionEntry */
        InspectionEntry: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "inspection";
            record: components["schemas"]["InspectionSummary"];
        };
        /**
         * InspectionFlag
         * @enum {string}
         */
        InspectionFlag: "very_quick" | "critical_item_skipped" | "library_photo" | "clock_wrong";
        /** InspectionItem */
        InspectionItem: {
            /** Code */
            code: string;
            /** Label */
            label: string;
            /** Guidance */
            guidance: string;
            result: components["schemas"]["ItemResult"];
            severity: components["schemas"]["DefectSeverity"] | null;
            /** Note */
            note: string | null;
            /** Photos */
            photos: components["schemas"]["Photo"][];
            /** Photouris */
            photoUris: string[];
            /** Defectid */
            defectId: string | null;
        };
        /**
         * InspectionKind
         * @enum {string}
         */
        InspectionKind: "pre" | "post";
        /** InspectionPage */
        InspectionPage: {
            /** Items */
            items: components["schemas"]["InspectionSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * InspectionResult
         * @enum {string}
         */
        InspectionResult: "clear" | "minor" | "major";
        /** InspectionSummary */
        InspectionSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Walkaroundid
             * Format: uuid
             */
            walkAroundId: string;
            kind: components["schemas"]["InspectionKind"];
            /** Shiftid */
            shiftId: string | null;
            vehicle: components["schemas"]["VehicleSummary"];
            driver: components["schemas"]["PersonSummary"];
            /** Odometerkm */
            odometerKm: number | null;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /**
             * Signedat
             * Format: date-time
             */
            signedAt: string;
            result: components["schemas"]["InspectionResult"];
            /** Majordefect */
            majorDefect: boolean;
            /** Defectcount */
            defectCount: number;
            /** Flags */
            flags: components["schemas"]["InspectionFlag"][];
        };
        /** Integration */
        Integration: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["IntegrationKind"];
            /** Name */
            name: string;
            /** Scopes */
            scopes: components["schemas"]["Scope"][];
            /** Isenabled */
            isEnabled: boolean;
            /** Url */
            url: string | null;
            /** Hassecret */
            hasSecret: boolean;
            /**
             * Keysuffix
             * @description The API key's last characters; null with no key.
             */
            keySuffix: string | null;
            /** Lastsuccessat */
            lastSuccessAt: string | null;
            /** Lasterrorat */
            lastErrorAt: string | null;
            /** Lasterrorcode */
            lastErrorCode: string | null;
            /** Lasterrordetail */
            lastErrorDetail: string | null;
            /** Pendingeventcount */
            pendingEventCount: number;
        };
        /** IntegrationInput */
        IntegrationInput: {
            /** @description Cannot change after creation. */
            kind: components["schemas"]["IntegrationKind"];
            /** Name */
            name: string;
            /** Scopes */
            scopes: components["schemas"]["Scope"][];
            /** Isenabled */
            isEnabled: boolean;
            /** Url */
            url?: string | null;
            /**
             * Secret
             * @description Null keeps the stored one, unless the host of url changes.
             */
            secret?: string | null;
        };
        /**
         * IntegrationKind
         * @enum {string}
         */
        IntegrationKind: "api" | "fleetbase" | "traccar";
        /** IntegrationList */
        IntegrationList: {
            /** Items */
            items: components["schemas"]["Integration"][];
        };
        /** Invitation */
        Invitation: {
            status: components["schemas"]["InvitationStatus"];
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /**
         * InvitationStatus
         * @enum {string}
         */
        InvitationStatus: "queued" | "sent" | "expired";
        /** IssuedKey */
        IssuedKey: {
            /**
             * Apikey
             * @description Returned only by this response.
             */
            apiKey: string;
        };
        /** ItemAnswer */
        ItemAnswer: {
            /** Code */
            code: string;
            result: components["schemas"]["ItemResult"];
            severity?: components["schemas"]["DefectSeverity"] | null;
            /** Note */
            note?: string | null;
            /**
             * Photos
             * @default []
             */
            photos: components["schemas"]["PhotoReference"][];
        };
        /**
         * ItemResult
         * @enum {string}
         */
        ItemResult: "pass" | "defect" | "na";
        /**
         * KnownDefect
         * @description What any driver may know about a defect: no name, photo, signature or cost.
         */
        KnownDefect: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
            /** Itemcode */
            itemCode: string;
            /** Itemlabel */
            itemLabel: string;
            severity: components["schemas"]["DefectSeverity"];
            status: components["schemas"]["DefectStatus"];
            /** Note */
            note: string;
            /**
             * Reportedat
             * Format: date-time
             */
            reportedAt: string;
            /** Deferreduntil */
            deferredUntil: string | null;
            /** Repairedat */
            repairedAt: string | null;
            /** Repairwork */
            repairWork: string | null;
        };
        /** Kpi */
        Kpi: {
            /** Numerator */
            numerator: number;
            /** Denominator */
            denominator: number;
            /**
             * Value
             * @description numerator / denominator; null when there is no data.
             */
            value: number | null;
        };
        /** LiveFatigue */
        LiveFatigue: {
            /**
             * Activity
             * @enum {string}
             */
            activity: "work" | "drive" | "rest";
            /** Restdueat */
            restDueAt: string | null;
            /** Severity */
            severity: ("warn" | "critical") | null;
        };
        /** LiveFleet */
        LiveFleet: {
            /**
             * Items
             * @description Ordered by rego.
             */
            items: components["schemas"]["LiveVehicle"][];
        };
        /** LivePosition */
        LivePosition: {
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Speedkmh */
            speedKmh: number | null;
            /** Headingdeg */
            headingDeg: number | null;
            /**
             * Capturedat
             * Format: date-time
             */
            capturedAt: string;
            source: components["schemas"]["PingSource"];
        };
        /** LiveProgress */
        LiveProgress: {
            /** Stopcount */
            stopCount: number;
            /** Completedcount */
            completedCount: number;
        };
        /** LiveVehicle */
        LiveVehicle: {
            vehicle: components["schemas"]["VehicleSummary"];
            /** Trailerregos */
            trailerRegos: string[];
            position: components["schemas"]["LivePosition"] | null;
            driver: components["schemas"]["PersonSummary"] | null;
            /** Shiftid */
            shiftId: string | null;
            fatigue: components["schemas"]["LiveFatigue"] | null;
            /** @description Null when the shift has no stops. */
            progress: components["schemas"]["LiveProgress"] | null;
        };
        /** Load */
        Load: {
            /** Consignmentno */
            consignmentNo: string | null;
            /** Items */
            items: string | null;
            /** Weightkg */
            weightKg: number | null;
        };
        /** LoadSheet */
        LoadSheet: {
            /** Consignmentno */
            consignmentNo: string | null;
            /** Items */
            items: string | null;
            /** Weightkg */
            weightKg: number | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Capturedat
             * Format: date-time
             */
            capturedAt: string;
            /** Photos */
            photos: components["schemas"]["Photo"][];
        };
        /** LoadSheetCreate */
        LoadSheetCreate: {
            /** Consignmentno */
            consignmentNo?: string | null;
            /** Items */
            items?: string | null;
            /** Weightkg */
            weightKg?: number | null;
            /**
             * Id
             * Format: uuid
             * @description Idempotency key, generated by the client.
             */
            id: string;
            /**
             * Stopid
             * Format: uuid
             */
            stopId: string;
            /**
             * Capturedat
             * Format: date-time
             */
            capturedAt: string;
            /**
             * Photos
             * @default []
             */
            photos: components["schemas"]["PhotoReference"][];
        };
        /** LoginRequest */
        LoginRequest: {
            /** Email */
            email: string;
            /** Password */
            password: string;
        };
        /** LoginResponse */
        LoginResponse: {
            /** Token */
            token: string;
            user: components["schemas"]["CurrentUser"];
            /** Refreshtoken */
            refreshToken: string;
        };
        /**
         * MailProblem
         * @enum {string}
         */
        MailProblem: "delayed" | "address_refused";
        /** MailStatus */
        MailStatus: {
            /**
             * Delayedcount
             * @description Waiting on the mail server or the worker.
             */
            delayedCount: number;
            /** Delayedsince */
            delayedSince: string | null;
        };
        /** ManagerShiftClose */
        ManagerShiftClose: {
            /** Reason */
            reason: string;
        };
        /**
         * Manoeuvre
         * @enum {string}
         */
        Manoeuvre: "depart" | "straight" | "slight_left" | "left" | "slight_right" | "right" | "u_turn" | "merge" | "roundabout" | "ferry" | "arrive";
        /**
         * MissingPreTrip
         * @description A shift that is due and lacks a pre-trip. `vehicle` is the first one not inspected.
         */
        MissingPreTrip: {
            /**
             * Shiftid
             * Format: uuid
             */
            shiftId: string;
            driver: components["schemas"]["PersonSummary"];
            vehicle: components["schemas"]["VehicleSummary"];
            /**
             * Dueat
             * Format: date-time
             */
            dueAt: string;
        };
        /** NoRepairNeededCreate */
        NoRepairNeededCreate: {
            /**
             * Seenreportcount
             * @description The reportCount that the manager reviewed.
             */
            seenReportCount: number;
            /** Note */
            note: string;
            signature: components["schemas"]["Signature"];
        };
        /** OdometerUpdate */
        OdometerUpdate: {
            /** Odometerkm */
            odometerKm: number;
            /**
             * Reason
             * @description Required for a lower reading.
             */
            reason?: string | null;
        };
        /** Operator */
        Operator: {
            /** Name */
            name: string;
            /** Timezone */
            timezone: string;
            /** Officephone */
            officePhone: string | null;
            /** Depotaddress */
            depotAddress: string | null;
            /** Depotlat */
            depotLat: number | null;
            /** Depotlng */
            depotLng: number | null;
        };
        /** OperatorUpdate */
        OperatorUpdate: {
            /** Depotaddress */
            depotAddress?: string | null;
            /** Depotlat */
            depotLat?: number | null;
            /** Depotlng */
            depotLng?: number | null;
            /** Name */
            name: string;
            /** Timezone */
            timezone: string;
            /** Officephone */
            officePhone: string | null;
        };
        /**
         * OutOfServiceVehicle
         * @description A vehicle with the oldest of its open major defects.
         */
        OutOfServiceVehicle: {
            vehicle: components["schemas"]["VehicleSummary"];
            /**
             * Since
             * Format: date-time
             */
            since: string;
            /**
             * Defectid
             * Format: uuid
             */
            defectId: string;
            /** Itemcode */
            itemCode: string;
            /** Itemlabel */
            itemLabel: string;
            /** Note */
            note: string;
            /** Inspectionid */
            inspectionId: string | null;
            /** Majordefectcount */
            majorDefectCount: number;
            /** Affectedshifts */
            affectedShifts: components["schemas"]["AffectedShift"][];
        };
        /** Page[ExternalDefect] */
        Page_ExternalDefect_: {
            /** Items */
            items: components["schemas"]["ExternalDefect"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ExternalVehicle] */
        Page_ExternalVehicle_: {
            /** Items */
            items: components["schemas"]["ExternalVehicle"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** PasswordChange */
        PasswordChange: {
            /** Currentpassword */
            currentPassword: string;
            /** Newpassword */
            newPassword: string;
        };
        /** PasswordResetConfirmation */
        PasswordResetConfirmation: {
            /** Email */
            email: string;
            /** Code */
            code: string;
            /** Newpassword */
            newPassword: string;
        };
        /** PasswordResetRequest */
        PasswordResetRequest: {
            /** Email */
            email: string;
        };
        /** PayApproval */
        PayApproval: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Periodstart
             * Format: date
             */
            periodStart: string;
            /**
             * Periodend
             * Format: date
             */
            periodEnd: string;
            /** Note */
            note: string | null;
            /** Recordedbyname */
            recordedByName: string;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Amount
             * @description What it added to the earlier approvals of its period.
             */
            amount: number | string;
        };
        /** PayApprovalCreate */
        PayApprovalCreate: {
            /**
             * From
             * Format: date
             */
            from: string;
            /**
             * To
             * Format: date
             * @description Inclusive.
             */
            to: string;
            /** Lines */
            lines: components["schemas"]["ReviewedLine"][];
            /** Note */
            note?: string | null;
        };
        /**
         * PayDay
         * @description Approvals store this shape for seven years, so a new field needs a default.
         */
        PayDay: {
            /** Rosterhours */
            rosterHours: number;
            /** Diaryhours */
            diaryHours: number;
            /** Plannedkm */
            plannedKm: number | null;
            /** Actualkm */
            actualKm: number | null;
            earnings: components["schemas"]["Earnings"] | null;
            /** Hashoursvariance */
            hasHoursVariance: boolean;
            /** Haskmvariance */
            hasKmVariance: boolean;
            /**
             * Date
             * Format: date
             */
            date: string;
            rate: components["schemas"]["RateTerms"] | null;
            /** Breakhours */
            breakHours: number;
            /**
             * Iskmentered
             * @description A manager entered actualKm.
             */
            isKmEntered: boolean;
            /** Blockers */
            blockers: components["schemas"]["Blocker"][];
        };
        /** PayDistance */
        PayDistance: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Periodstart
             * Format: date
             */
            periodStart: string;
            /**
             * Periodend
             * Format: date
             */
            periodEnd: string;
            /** Note */
            note: string | null;
            /** Recordedbyname */
            recordedByName: string;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /** Actualkm */
            actualKm: number;
        };
        /** PayDistanceCreate */
        PayDistanceCreate: {
            /**
             * Driverid
             * Format: uuid
             */
            driverId: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Actualkm */
            actualKm: number;
            /** Note */
            note: string;
        };
        /** PayDriver */
        PayDriver: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
        };
        /**
         * PayFigures
         * @description A null figure is unknown, and makes every total that includes it unknown.
         */
        PayFigures: {
            /** Rosterhours */
            rosterHours: number;
            /** Diaryhours */
            diaryHours: number;
            /** Plannedkm */
            plannedKm: number | null;
            /** Actualkm */
            actualKm: number | null;
            earnings: components["schemas"]["Earnings"] | null;
            /** Hashoursvariance */
            hasHoursVariance: boolean;
            /** Haskmvariance */
            hasKmVariance: boolean;
        };
        /** PayFlagCreate */
        PayFlagCreate: {
            /**
             * From
             * Format: date
             */
            from: string;
            /**
             * To
             * Format: date
             * @description Inclusive.
             */
            to: string;
            /**
             * Driverid
             * Format: uuid
             */
            driverId: string;
            /** Note */
            note: string;
        };
        /** PayHistoryEntry */
        PayHistoryEntry: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Periodstart
             * Format: date
             */
            periodStart: string;
            /**
             * Periodend
             * Format: date
             */
            periodEnd: string;
            /** Note */
            note: string | null;
            /** Recordedbyname */
            recordedByName: string;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
        };
        /** PayLine */
        PayLine: {
            /** Rosterhours */
            rosterHours: number;
            /** Diaryhours */
            diaryHours: number;
            /** Plannedkm */
            plannedKm: number | null;
            /** Actualkm */
            actualKm: number | null;
            earnings: components["schemas"]["Earnings"] | null;
            /** Hashoursvariance */
            hasHoursVariance: boolean;
            /** Haskmvariance */
            hasKmVariance: boolean;
            driver: components["schemas"]["PayDriver"];
            /**
             * Periodstart
             * Format: date
             */
            periodStart: string;
            /**
             * Periodend
             * Format: date
             */
            periodEnd: string;
            status: components["schemas"]["PayStatus"];
            /** Blockers */
            blockers: components["schemas"]["Blocker"][];
            /**
             * Flagnote
             * @description The latest note on days that await approval.
             */
            flagNote: string | null;
            /** Variancedates */
            varianceDates: string[];
            /**
             * Approvedamount
             * @description Of the days approved so far, in any period.
             */
            approvedAmount: number | string;
            /** @description The current totals of a line under review. */
            revised: components["schemas"]["PayFigures"] | null;
            /**
             * Difference
             * @description The revised amount less the frozen amount.
             */
            difference: number | string | null;
            /** Fingerprint */
            fingerprint: string;
        };
        /** PayLineDay */
        PayLineDay: {
            /** @description Frozen once approved. */
            figures: components["schemas"]["PayDay"];
            /** Isapproved */
            isApproved: boolean;
            /** @description The current figures, if changed since approval. */
            revised: components["schemas"]["PayDay"] | null;
        };
        /** PayLineDetail */
        PayLineDetail: {
            /** Rosterhours */
            rosterHours: number;
            /** Diaryhours */
            diaryHours: number;
            /** Plannedkm */
            plannedKm: number | null;
            /** Actualkm */
            actualKm: number | null;
            earnings: components["schemas"]["Earnings"] | null;
            /** Hashoursvariance */
            hasHoursVariance: boolean;
            /** Haskmvariance */
            hasKmVariance: boolean;
            driver: components["schemas"]["PayDriver"];
            /**
             * Periodstart
             * Format: date
             */
            periodStart: string;
            /**
             * Periodend
             * Format: date
             */
            periodEnd: string;
            status: components["schemas"]["PayStatus"];
            /** Blockers */
            blockers: components["schemas"]["Blocker"][];
            /**
             * Flagnote
             * @description The latest note on days that await approval.
             */
            flagNote: string | null;
            /** Variancedates */
            varianceDates: string[];
            /**
             * Approvedamount
             * @description Of the days approved so far, in any period.
             */
            approvedAmount: number | string;
            /** @description The current totals of a line under review. */
            revised: components["schemas"]["PayFigures"] | null;
            /**
             * Difference
             * @description The revised amount less the frozen amount.
             */
            difference: number | string | null;
            /** Fingerprint */
            fingerprint: string;
            /** Days */
            days: components["schemas"]["PayLineDay"][];
            /** Approvals */
            approvals: components["schemas"]["PayApproval"][];
            /** Flags */
            flags: components["schemas"]["PayHistoryEntry"][];
            /** Distances */
            distances: components["schemas"]["PayDistance"][];
        };
        /** PayRate */
        PayRate: {
            /** Hourly */
            hourly: number | string;
            /** Perkm */
            perKm: number | string;
            /** Overtimeafterhours */
            overtimeAfterHours: number | string;
            /** Overtimemultiplier */
            overtimeMultiplier: number | string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** @description Null for the operator's default. */
            driver: components["schemas"]["PayDriver"] | null;
            /**
             * Effectivefrom
             * Format: date
             */
            effectiveFrom: string;
        };
        /** PayRateInput */
        PayRateInput: {
            /**
             * Driverid
             * @description Null for the operator's default.
             */
            driverId?: string | null;
            /**
             * Effectivefrom
             * Format: date
             */
            effectiveFrom: string;
            /** Hourly */
            hourly: number | string;
            /** Perkm */
            perKm: number | string;
            /** Overtimeafterhours */
            overtimeAfterHours: number | string;
            /** Overtimemultiplier */
            overtimeMultiplier: number | string;
        };
        /** PayRateList */
        PayRateList: {
            /** Items */
            items: components["schemas"]["PayRate"][];
        };
        /**
         * PayStatus
         * @description In the order in which lines are listed.
         * @enum {string}
         */
        PayStatus: "review" | "flagged" | "draft" | "approved";
        /** Payroll */
        Payroll: {
            /** Lines */
            lines: components["schemas"]["PayLine"][];
            /**
             * Totalamount
             * @description Leaves out the lines whose earnings are unknown.
             */
            totalAmount: number | string;
            /** Hasrates */
            hasRates: boolean;
        };
        /** PersonSummary */
        PersonSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Phone */
            phone: string | null;
        };
        /** Photo */
        Photo: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Uri */
            uri: string;
            /** Sha256 */
            sha256: string;
            source: components["schemas"]["PhotoSource"];
            /** Isuploaded */
            isUploaded: boolean;
        };
        /** PhotoReference */
        PhotoReference: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Sha256 */
            sha256: string;
            source: components["schemas"]["PhotoSource"];
        };
        /**
         * PhotoSize
         * @enum {string}
         */
        PhotoSize: "full" | "thumbnail";
        /**
         * PhotoSource
         * @enum {string}
         */
        PhotoSource: "camera" | "library";
        /** Ping */
        Ping: {
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
            /**
             * Ts
             * Format: date-time
             */
            ts: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Speedkmh */
            speedKmh?: number | null;
            /** Headingdeg */
            headingDeg?: number | null;
            /** Accuracym */
            accuracyM?: number | null;
        };
        /** PingBatch */
        PingBatch: {
            /**
             * Pings
             * @description An invalid ping is skipped.
             */
            pings: components["schemas"]["Ping"][];
        };
        /** PingResponse */
        PingResponse: {
            /**
             * Vehicles
             * @description Empty when the driver has no active shift.
             */
            vehicles: components["schemas"]["VehicleState"][];
        };
        /**
         * PingSource
         * @enum {string}
         */
        PingSource: "phone" | "telematics";
        /** PlanCheck */
        PlanCheck: {
            /** Refusals */
            refusals: components["schemas"]["Problem"][];
            /** Warnings */
            warnings: components["schemas"]["Problem"][];
        };
        /** PlanCheckRequest */
        PlanCheckRequest: {
            /**
             * Shiftid
             * @description The shift being edited.
             */
            shiftId?: string | null;
            plan: components["schemas"]["ShiftPlan"];
        };
        /** PlannedDistance */
        PlannedDistance: {
            /** Plannedkm */
            plannedKm: number | null;
            /** @default manager */
            source: components["schemas"]["DistanceSource"];
        };
        /** Pod */
        Pod: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Drivername */
            driverName: string;
            /** Receivername */
            receiverName: string | null;
            /** Unavailablereason */
            unavailableReason: string | null;
            /**
             * Capturedat
             * Format: date-time
             */
            capturedAt: string;
            /** Photocount */
            photoCount: number;
            /**
             * Stopid
             * Format: uuid
             */
            stopId: string;
            /**
             * Shiftid
             * Format: uuid
             */
            shiftId: string;
            /**
             * Driverid
             * Format: uuid
             */
            driverId: string;
            /** Rego */
            rego: string | null;
            /** @description The stop as the driver saw it. */
            stop: components["schemas"]["StopDetails"];
            /** @description The driver's load sheet, or else the planned load. */
            load: components["schemas"]["Load"];
            signature: components["schemas"]["Signature"] | null;
            /** Signatureuri */
            signatureUri: string | null;
            /** Photos */
            photos: components["schemas"]["Photo"][];
            /** Photouris */
            photoUris: string[];
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Flags */
            flags: components["schemas"]["PodFlag"][];
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
            /** Contenthash */
            contentHash: string;
        };
        /** PodCreate */
        PodCreate: {
            /** Lat */
            lat?: number | null;
            /** Lng */
            lng?: number | null;
            /**
             * Id
             * Format: uuid
             * @description Idempotency key, generated by the client.
             */
            id: string;
            /**
             * Stopid
             * Format: uuid
             */
            stopId: string;
            /**
             * Stoprevision
             * @description The revision of the stop that the phone showed.
             */
            stopRevision?: number | null;
            /**
             * Capturedat
             * Format: date-time
             */
            capturedAt: string;
            /** Receivername */
            receiverName?: string | null;
            signature?: components["schemas"]["Signature"] | null;
            /** Unavailablereason */
            unavailableReason?: string | null;
            /**
             * Photos
             * @default []
             */
            photos: components["schemas"]["PhotoReference"][];
        };
        /**
         * PodFlag
         * @description What the office had changed by the time that the POD arrived.
         * @enum {string}
         */
        PodFlag: "stop_changed" | "stop_removed" | "shift_reassigned" | "shift_cancelled";
        /** PodSummary */
        PodSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Drivername */
            driverName: string;
            /** Receivername */
            receiverName: string | null;
            /** Unavailablereason */
            unavailableReason: string | null;
            /**
             * Capturedat
             * Format: date-time
             */
            capturedAt: string;
            /** Photocount */
            photoCount: number;
        };
        /** PositionReceipt */
        PositionReceipt: {
            /**
             * Unknowntelematicsids
             * @description Their positions were skipped.
             */
            unknownTelematicsIds: string[];
            /**
             * Implausibleodometertelematicsids
             * @description A reading was too far above the vehicle's odometer, and was not applied.
             */
            implausibleOdometerTelematicsIds: string[];
        };
        /** PreTripKpiPage */
        PreTripKpiPage: {
            /** Items */
            items: components["schemas"]["PreTripKpiRecord"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** PreTripKpiRecord */
        PreTripKpiRecord: {
            /**
             * Id
             * Format: uuid
             * @description The shift's id.
             */
            id: string;
            /**
             * Day
             * Format: date
             */
            day: string;
            /** Drivername */
            driverName: string;
            /**
             * Missedday
             * @description The first day that lacks a pre-trip.
             */
            missedDay: string | null;
        };
        /**
         * Problem
         * @description A reason to refuse a plan, or to warn about it.
         */
        Problem: {
            /**
             * Code
             * @enum {string}
             */
            code: "driver_inactive" | "not_a_driver" | "licence_expired" | "driver_overlap" | "vehicle_archived" | "vehicle_out_of_service" | "rego_expired" | "vehicle_overlap" | "vehicle_in_use" | "fatigue" | "already_copied" | "start_in_past";
            /**
             * Message
             * @description Names who and why, in the user's words.
             */
            message: string;
            /** Vehicleid */
            vehicleId: string | null;
        };
        /** RateTerms */
        RateTerms: {
            /** Hourly */
            hourly: number | string;
            /** Perkm */
            perKm: number | string;
            /** Overtimeafterhours */
            overtimeAfterHours: number | string;
            /** Overtimemultiplier */
            overtimeMultiplier: number | string;
        };
        /** Readiness */
        Readiness: {
            /**
             * Periods
             * @description Oldest first, from the first with data to the current one; at most 13.
             */
            periods: components["schemas"]["ReadinessPeriod"][];
        };
        /** ReadinessPeriod */
        ReadinessPeriod: {
            /**
             * From
             * Format: date
             */
            from: string;
            /**
             * To
             * Format: date
             * @description Inclusive.
             */
            to: string;
            /** Iscurrent */
            isCurrent: boolean;
            /** @description Shifts with every pre-trip signed, per shift. */
            preTrips: components["schemas"]["Kpi"];
            /** @description Minutes from report to repair, per repaired defect. */
            repairs: components["schemas"]["Kpi"];
            /** @description Services done on time, per service done or overdue. */
            services: components["schemas"]["Kpi"];
            /** @description Possible fatigue breaches, per work day. */
            breaches: components["schemas"]["Kpi"];
            /** @description Confirmed diary days, per work day to confirm. */
            diaryDays: components["schemas"]["Kpi"];
            /** Breachcounts */
            breachCounts: components["schemas"]["RiskCategoryCount"][];
        };
        /** RecordReceipt */
        RecordReceipt: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** RefreshRequest */
        RefreshRequest: {
            /** Refreshtoken */
            refreshToken: string;
        };
        /** RefreshResponse */
        RefreshResponse: {
            /** Token */
            token: string;
            user: components["schemas"]["CurrentUser"];
        };
        /** RejectedItem */
        RejectedItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            driver: components["schemas"]["PersonSummary"];
            /** Table */
            table: string;
            /** Payload */
            payload: unknown;
            /** Status */
            status: number;
            /** Code */
            code: string;
            /** Detail */
            detail: string;
            /**
             * Rejectedat
             * Format: date-time
             */
            rejectedAt: string;
            /** Appliedat */
            appliedAt: string | null;
        };
        /** RepairCreate */
        RepairCreate: {
            /**
             * Seenreportcount
             * @description The reportCount that the manager reviewed.
             */
            seenReportCount: number;
            /** Repairer */
            repairer: string;
            /** Work */
            work: string;
            /** Cost */
            cost?: number | string | null;
            /**
             * Photos
             * @default []
             */
            photos: components["schemas"]["PhotoReference"][];
            signature: components["schemas"]["Signature"];
        };
        /** RepairKpiPage */
        RepairKpiPage: {
            /** Items */
            items: components["schemas"]["RepairKpiRecord"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** RepairKpiRecord */
        RepairKpiRecord: {
            /**
             * Id
             * Format: uuid
             * @description The defect's id.
             */
            id: string;
            /**
             * Day
             * Format: date
             */
            day: string;
            /** Rego */
            rego: string;
            /** Itemlabel */
            itemLabel: string;
            severity: components["schemas"]["DefectSeverity"];
            /** Repairminutes */
            repairMinutes: number;
        };
        /**
         * RepairProposal
         * @description A repair that a maintenance system reported, which no manager has signed.
         */
        RepairProposal: {
            /** Sourcename */
            sourceName: string;
            /** Repairer */
            repairer: string;
            /** Work */
            work: string;
            /** Cost */
            cost: number | string | null;
            /**
             * Proposedat
             * Format: date-time
             */
            proposedAt: string;
        };
        /** RepairReview */
        RepairReview: {
            /**
             * Defectid
             * Format: uuid
             */
            defectId: string;
            /** Itemlabel */
            itemLabel: string;
            severity: components["schemas"]["DefectSeverity"];
            /**
             * Repairedat
             * Format: date-time
             */
            repairedAt: string;
            outcome: components["schemas"]["ReviewOutcome"];
            /** Note */
            note: string | null;
        };
        /** RepairReviewCreate */
        RepairReviewCreate: {
            /**
             * Defectid
             * Format: uuid
             */
            defectId: string;
            /**
             * Repairedat
             * Format: date-time
             */
            repairedAt: string;
            outcome: components["schemas"]["ReviewOutcome"];
            /** Note */
            note?: string | null;
        };
        /** Report */
        Report: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            type: components["schemas"]["ReportType"];
            status: components["schemas"]["ReportStatus"];
            vehicle: components["schemas"]["VehicleSummary"];
            driver: components["schemas"]["PersonSummary"];
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            /** Description */
            description: string;
            /** Location */
            location: string | null;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Noticeno */
            noticeNo: string | null;
            /** Amount */
            amount: number | string | null;
            /** Photocount */
            photoCount: number;
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
            /** Reviewedat */
            reviewedAt: string | null;
            /** Reviewedbyname */
            reviewedByName: string | null;
            /** Reviewnote */
            reviewNote: string | null;
            /** Closedat */
            closedAt: string | null;
            /** Closedbyname */
            closedByName: string | null;
            /** Closenote */
            closeNote: string | null;
            /** Photos */
            photos: components["schemas"]["Photo"][];
            /** Photouris */
            photoUris: string[];
        };
        /** ReportCreate */
        ReportCreate: {
            /** Lat */
            lat?: number | null;
            /** Lng */
            lng?: number | null;
            /**
             * Id
             * Format: uuid
             * @description Idempotency key, generated by the client.
             */
            id: string;
            type: components["schemas"]["ReportType"];
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            /** Description */
            description: string;
            /** Location */
            location?: string | null;
            /**
             * Photos
             * @default []
             */
            photos: components["schemas"]["PhotoReference"][];
            /** Noticeno */
            noticeNo?: string | null;
            /** Amount */
            amount?: number | string | null;
        };
        /** ReportEntry */
        ReportEntry: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "report";
            record: components["schemas"]["ReportSummary"];
        };
        /** ReportPage */
        ReportPage: {
            /** Items */
            items: components["schemas"]["ReportSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * ReportStatus
         * @enum {string}
         */
        ReportStatus: "open" | "reviewed" | "closed";
        /** ReportSummary */
        ReportSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            type: components["schemas"]["ReportType"];
            status: components["schemas"]["ReportStatus"];
            vehicle: components["schemas"]["VehicleSummary"];
            driver: components["schemas"]["PersonSummary"];
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            /** Description */
            description: string;
            /** Location */
            location: string | null;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Noticeno */
            noticeNo: string | null;
            /** Amount */
            amount: number | string | null;
            /** Photocount */
            photoCount: number;
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
            /** Reviewedat */
            reviewedAt: string | null;
            /** Reviewedbyname */
            reviewedByName: string | null;
            /** Reviewnote */
            reviewNote: string | null;
            /** Closedat */
            closedAt: string | null;
            /** Closedbyname */
            closedByName: string | null;
            /** Closenote */
            closeNote: string | null;
        };
        /**
         * ReportType
         * @enum {string}
         */
        ReportType: "incident" | "infringement" | "damage";
        /** ReportUpdate */
        ReportUpdate: {
            status: components["schemas"]["ReportStatus"];
            /** Note */
            note?: string | null;
        };
        /**
         * ReviewOutcome
         * @enum {string}
         */
        ReviewOutcome: "confirmed" | "disputed";
        /** ReviewedLine */
        ReviewedLine: {
            /**
             * Driverid
             * Format: uuid
             */
            driverId: string;
            /**
             * Fingerprint
             * @description Of the line that the manager saw.
             */
            fingerprint: string;
        };
        /** RiskCategoryCount */
        RiskCategoryCount: {
            /** Riskcategory */
            riskCategory: ("minor" | "substantial" | "severe" | "critical") | null;
            /** Count */
            count: number;
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "driver" | "manager" | "admin";
        /** RoleChange */
        RoleChange: {
            role: components["schemas"]["Role"];
        };
        /** RouteCombination */
        RouteCombination: {
            /**
             * Vehicleids
             * @description The powered vehicle first.
             */
            vehicleIds: string[];
            /** Heightm */
            heightM: number;
            /** Widthm */
            widthM: number;
            /** Lengthm */
            lengthM: number;
            /** Grossmasskg */
            grossMassKg: number;
        };
        /** RouteStep */
        RouteStep: {
            manoeuvre: components["schemas"]["Manoeuvre"];
            /** Instruction */
            instruction: string;
            /** Spokeninstruction */
            spokenInstruction: string;
            /** Streetname */
            streetName: string | null;
            /**
             * Pointindex
             * @description The polyline's point at which the manoeuvre happens.
             */
            pointIndex: number;
            /**
             * Durationseconds
             * @description From this manoeuvre to the next.
             */
            durationSeconds: number;
        };
        /** RowError */
        RowError: {
            /**
             * Column
             * @description The heading in the file. Null for the whole row.
             */
            column: string | null;
            /**
             * Message
             * @description In the user's words.
             */
            message: string;
        };
        /** RowReport */
        RowReport: {
            /**
             * Number
             * @description As a spreadsheet numbers it, counting from 1.
             */
            number: number;
            status: components["schemas"]["RowStatus"];
            /** Title */
            title: string;
            /** Summary */
            summary: string;
            /**
             * Note
             * @description How an existing record differs from the row.
             */
            note: string | null;
            /**
             * Unlocatedshiftid
             * @description The shift of a new stop that has no map position.
             */
            unlocatedShiftId?: string | null;
            /** Errors */
            errors: components["schemas"]["RowError"][];
        };
        /**
         * RowStatus
         * @enum {string}
         */
        RowStatus: "new" | "existing" | "invalid";
        /** RunSheet */
        RunSheet: {
            /**
             * Id
             * Format: uuid
             * @description Equal to shiftId.
             */
            id: string;
            /**
             * Shiftid
             * Format: uuid
             */
            shiftId: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            shiftStatus: components["schemas"]["ShiftStatus"];
            /** Plannedstart */
            plannedStart: string | null;
            /** Plannedend */
            plannedEnd: string | null;
            driver: components["schemas"]["PersonSummary"];
            /** Vehicles */
            vehicles: components["schemas"]["VehicleSummary"][];
            /** Plannedkm */
            plannedKm: number | null;
            plannedKmSource: components["schemas"]["DistanceSource"] | null;
            progress: components["schemas"]["RunSheetProgress"];
            /** Stops */
            stops: components["schemas"]["Stop"][];
        };
        /** RunSheetList */
        RunSheetList: {
            /** Items */
            items: components["schemas"]["RunSheet"][];
        };
        /** RunSheetProgress */
        RunSheetProgress: {
            /** Stopcount */
            stopCount: number;
            /** Completedcount */
            completedCount: number;
            /** Deliveredcount */
            deliveredCount: number;
            /** Failedcount */
            failedCount: number;
            currentStop: components["schemas"]["StopSummary"] | null;
        };
        /** Schedule */
        Schedule: {
            /** Drivers */
            drivers: components["schemas"]["PersonSummary"][];
            /** Vehicles */
            vehicles: components["schemas"]["VehicleSummary"][];
            /** Shifts */
            shifts: components["schemas"]["ScheduledShift"][];
        };
        /** ScheduledShift */
        ScheduledShift: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["ShiftStatus"];
            driver: components["schemas"]["PersonSummary"];
            /**
             * Vehicles
             * @description The powered vehicle, then its trailers.
             */
            vehicles: components["schemas"]["VehicleSummary"][];
            /**
             * Start
             * Format: date-time
             * @description Actual once started, and until then planned.
             */
            start: string;
            /**
             * End
             * Format: date-time
             * @description Actual once closed. An active shift ends no earlier than now.
             */
            end: string;
            /** Unpaidbreakminutes */
            unpaidBreakMinutes: number | null;
            /** Lengthm */
            lengthM: number | null;
            /** Grossmasskg */
            grossMassKg: number | null;
            runSheet: components["schemas"]["RunSheetProgress"];
            /** Problems */
            problems: components["schemas"]["Problem"][];
        };
        /**
         * Scope
         * @enum {string}
         */
        Scope: "operations" | "maintenance" | "telematics" | "cameras";
        /**
         * ServiceDetails
         * @description With neither nextServiceKm nor nextServiceDate, the vehicle's next service is unchanged.
         */
        ServiceDetails: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Odometerkm
             * @description Optional for a trailer.
             */
            odometerKm?: number | null;
            /** Work */
            work: string;
            /** Cost */
            cost: number | string;
            /** Provider */
            provider?: string | null;
            /** Nextservicekm */
            nextServiceKm?: number | null;
            /** Nextservicedate */
            nextServiceDate?: string | null;
        };
        /** ServiceEntry */
        ServiceEntry: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "service";
            record: components["schemas"]["ServiceRecord"];
        };
        /** ServiceKpiPage */
        ServiceKpiPage: {
            /** Items */
            items: components["schemas"]["ServiceKpiRecord"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** ServiceKpiRecord */
        ServiceKpiRecord: {
            /**
             * Id
             * Format: uuid
             * @description The service record's id, or the vehicle's while it is overdue.
             */
            id: string;
            /**
             * Day
             * Format: date
             */
            day: string;
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
            /** Rego */
            rego: string;
            /** Isdone */
            isDone: boolean;
            /** Ismissed */
            isMissed: boolean;
            /** Duedate */
            dueDate: string | null;
            /** Duekm */
            dueKm: number | null;
            /** Odometerkm */
            odometerKm: number | null;
        };
        /** ServiceRecord */
        ServiceRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Odometerkm */
            odometerKm: number | null;
            /** Work */
            work: string;
            /** Cost */
            cost: number | string;
            /** Provider */
            provider: string | null;
            /** Nextservicekm */
            nextServiceKm: number | null;
            /** Nextservicedate */
            nextServiceDate: string | null;
            /** Duekm */
            dueKm: number | null;
            /** Duedate */
            dueDate: string | null;
            /**
             * Isontime
             * @description Null when nothing was due.
             */
            isOnTime: boolean | null;
            /** Recordedbyname */
            recordedByName: string;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /** Correctedat */
            correctedAt: string | null;
        };
        /** ServiceRecordCreate */
        ServiceRecordCreate: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Odometerkm
             * @description Optional for a trailer.
             */
            odometerKm?: number | null;
            /** Work */
            work: string;
            /** Cost */
            cost: number | string;
            /** Provider */
            provider?: string | null;
            /** Nextservicekm */
            nextServiceKm?: number | null;
            /** Nextservicedate */
            nextServiceDate?: string | null;
            /**
             * Id
             * Format: uuid
             * @description Chosen by the client, so that a retry adds no second record.
             */
            id: string;
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
        };
        /**
         * SetupProgress
         * @description How far a new operator is from its first signed inspection.
         */
        SetupProgress: {
            /** Hasvehicle */
            hasVehicle: boolean;
            /** Haspoweredvehicle */
            hasPoweredVehicle: boolean;
            /** Hasdriver */
            hasDriver: boolean;
            /**
             * Hassignedindriver
             * @description A driver has replaced the one-time password.
             */
            hasSignedInDriver: boolean;
            /** Hasofficephone */
            hasOfficePhone: boolean;
            /** Hasinspection */
            hasInspection: boolean;
        };
        /** Shift */
        Shift: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Requestedshiftid
             * @description The shiftId of the start. It differs from id when that shift had been cancelled, reassigned or closed. Swaps and closes accept either.
             */
            requestedShiftId: string | null;
            driver: components["schemas"]["PersonSummary"];
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
            /** Trailerids */
            trailerIds: string[];
            /** Plannedstart */
            plannedStart: string | null;
            /** Plannedend */
            plannedEnd: string | null;
            status: components["schemas"]["ShiftStatus"];
            /** Startedat */
            startedAt: string | null;
            /** Closedat */
            closedAt: string | null;
            /** Startodometerkm */
            startOdometerKm: number | null;
            /** Endodometerkm */
            endOdometerKm: number | null;
            /** Isposttripskipped */
            isPostTripSkipped: boolean;
            /** Posttripskipreason */
            postTripSkipReason: string | null;
        };
        /** ShiftClose */
        ShiftClose: {
            /**
             * Id
             * Format: uuid
             * @description Idempotency key, generated by the client.
             */
            id: string;
            /**
             * Shiftid
             * Format: uuid
             */
            shiftId: string;
            /**
             * Closedat
             * Format: date-time
             */
            closedAt: string;
            /** Odometerkm */
            odometerKm: number;
            /** Posttripskipreason */
            postTripSkipReason?: string | null;
        };
        /** ShiftCreate */
        ShiftCreate: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            plan: components["schemas"]["ShiftPlan"];
        };
        /** ShiftDetail */
        ShiftDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Requestedshiftid
             * @description The shiftId of the start. It differs from id when that shift had been cancelled, reassigned or closed. Swaps and closes accept either.
             */
            requestedShiftId: string | null;
            driver: components["schemas"]["PersonSummary"];
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
            /** Trailerids */
            trailerIds: string[];
            /** Plannedstart */
            plannedStart: string | null;
            /** Plannedend */
            plannedEnd: string | null;
            status: components["schemas"]["ShiftStatus"];
            /** Startedat */
            startedAt: string | null;
            /** Closedat */
            closedAt: string | null;
            /** Startodometerkm */
            startOdometerKm: number | null;
            /** Endodometerkm */
            endOdometerKm: number | null;
            /** Isposttripskipped */
            isPostTripSkipped: boolean;
            /** Posttripskipreason */
            postTripSkipReason: string | null;
            /** Unpaidbreakminutes */
            unpaidBreakMinutes: number | null;
            /** Plannedvehicles */
            plannedVehicles: components["schemas"]["VehicleSummary"][];
            /** Uses */
            uses: components["schemas"]["VehicleUse"][];
            /** Inspections */
            inspections: components["schemas"]["InspectionSummary"][];
            /** Managerclosereason */
            managerCloseReason: string | null;
        };
        /** ShiftPlan */
        ShiftPlan: {
            /**
             * Plannedstart
             * Format: date-time
             */
            plannedStart: string;
            /**
             * Plannedend
             * Format: date-time
             */
            plannedEnd: string;
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
            /**
             * Trailerids
             * @default []
             */
            trailerIds: string[];
            /**
             * Driverid
             * Format: uuid
             */
            driverId: string;
            /** Lengthm */
            lengthM?: number | null;
            /** Grossmasskg */
            grossMassKg?: number | null;
            /**
             * Unpaidbreakminutes
             * @description The total of the breaks, which pay deducts from the roster.
             */
            unpaidBreakMinutes?: number | null;
        };
        /** ShiftStart */
        ShiftStart: {
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
            /**
             * Trailerids
             * @default []
             */
            trailerIds: string[];
            /**
             * Id
             * Format: uuid
             * @description Idempotency key, generated by the client.
             */
            id: string;
            /**
             * Shiftid
             * Format: uuid
             */
            shiftId: string;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Pretripids */
            preTripIds: string[];
            /** Odometerkm */
            odometerKm: number;
        };
        /**
         * ShiftStatus
         * @enum {string}
         */
        ShiftStatus: "planned" | "active" | "closed" | "cancelled";
        /** Signature */
        Signature: {
            /** Width */
            width: number;
            /** Height */
            height: number;
            /** Strokes */
            strokes: number[][][];
        };
        /** Site */
        Site: {
            /** Sitename */
            siteName: string;
            /** Address */
            address: string;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Contactphone */
            contactPhone: string | null;
            /** Instructions */
            instructions: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** SiteInput */
        SiteInput: {
            /** Lat */
            lat?: number | null;
            /** Lng */
            lng?: number | null;
            /** Sitename */
            siteName: string;
            /** Address */
            address: string;
            /** Contactphone */
            contactPhone?: string | null;
            /** Instructions */
            instructions?: string | null;
        };
        /** SitePage */
        SitePage: {
            /** Items */
            items: components["schemas"]["Site"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** SkippedPostTrip */
        SkippedPostTrip: {
            /**
             * Shiftid
             * Format: uuid
             */
            shiftId: string;
            driver: components["schemas"]["PersonSummary"];
            vehicle: components["schemas"]["VehicleSummary"];
            /**
             * Closedat
             * Format: date-time
             */
            closedAt: string;
            /** Reason */
            reason: string | null;
        };
        /** SkippedShift */
        SkippedShift: {
            /**
             * Sourceshiftid
             * Format: uuid
             */
            sourceShiftId: string;
            driver: components["schemas"]["PersonSummary"];
            /**
             * Plannedstart
             * Format: date-time
             * @description The start that the copy would have.
             */
            plannedStart: string;
            problem: components["schemas"]["Problem"];
        };
        /** Stop */
        Stop: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["StopStatus"];
            /** Arrivedat */
            arrivedAt: string | null;
            /** Deliveredat */
            deliveredAt: string | null;
            /** Failedat */
            failedAt: string | null;
            /**
             * Failurereason
             * @description Kept after a later delivery.
             */
            failureReason: string | null;
            /** Consignmentno */
            consignmentNo: string | null;
            /** Items */
            items: string | null;
            /** Weightkg */
            weightKg: number | null;
            /** Sitename */
            siteName: string;
            /** Address */
            address: string;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Contactphone */
            contactPhone: string | null;
            /** Instructions */
            instructions: string | null;
            /** Windowstart */
            windowStart: string | null;
            /** Windowend */
            windowEnd: string | null;
            /**
             * Runsheetid
             * Format: uuid
             */
            runSheetId: string;
            /** Seq */
            seq: number;
            /** Revision */
            revision: number;
            /** Externalsource */
            externalSource: string | null;
            /** Externalreference */
            externalReference: string | null;
            /**
             * Removedat
             * @description Set if it was completed after its removal.
             */
            removedAt: string | null;
            /** @description The latest capture. */
            loadSheet: components["schemas"]["LoadSheet"] | null;
            /**
             * Pods
             * @description Oldest first. Two phones can each send one.
             */
            pods: components["schemas"]["PodSummary"][];
        };
        /** StopArrival */
        StopArrival: {
            /**
             * Id
             * Format: uuid
             * @description Idempotency key, generated by the client.
             */
            id: string;
            /**
             * Stopid
             * Format: uuid
             */
            stopId: string;
            /**
             * Arrivedat
             * Format: date-time
             */
            arrivedAt: string;
        };
        /** StopCreate */
        StopCreate: {
            /** Consignmentno */
            consignmentNo?: string | null;
            /** Items */
            items?: string | null;
            /** Weightkg */
            weightKg?: number | null;
            /** Lat */
            lat?: number | null;
            /** Lng */
            lng?: number | null;
            /** Sitename */
            siteName: string;
            /** Address */
            address: string;
            /** Contactphone */
            contactPhone?: string | null;
            /** Instructions */
            instructions?: string | null;
            /** Windowstart */
            windowStart?: string | null;
            /** Windowend */
            windowEnd?: string | null;
            /**
             * Shouldsavesite
             * @description Also save the site for reuse.
             * @default false
             */
            shouldSaveSite: boolean;
            /**
             * Id
             * Format: uuid
             * @description Idempotency key, generated by the client.
             */
            id: string;
            /** Externalsource */
            externalSource?: string | null;
            /** Externalreference */
            externalReference?: string | null;
        };
        /**
         * StopDetails
         * @description Everything that a manager plans for a stop.
         */
        StopDetails: {
            /** Consignmentno */
            consignmentNo: string | null;
            /** Items */
            items: string | null;
            /** Weightkg */
            weightKg: number | null;
            /** Sitename */
            siteName: string;
            /** Address */
            address: string;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Contactphone */
            contactPhone: string | null;
            /** Instructions */
            instructions: string | null;
            /** Windowstart */
            windowStart: string | null;
            /** Windowend */
            windowEnd: string | null;
        };
        /** StopFailure */
        StopFailure: {
            /**
             * Id
             * Format: uuid
             * @description Idempotency key, generated by the client.
             */
            id: string;
            /**
             * Stopid
             * Format: uuid
             */
            stopId: string;
            /**
             * Failedat
             * Format: date-time
             */
            failedAt: string;
            /** Reason */
            reason: string;
        };
        /** StopInput */
        StopInput: {
            /** Consignmentno */
            consignmentNo?: string | null;
            /** Items */
            items?: string | null;
            /** Weightkg */
            weightKg?: number | null;
            /** Lat */
            lat?: number | null;
            /** Lng */
            lng?: number | null;
            /** Sitename */
            siteName: string;
            /** Address */
            address: string;
            /** Contactphone */
            contactPhone?: string | null;
            /** Instructions */
            instructions?: string | null;
            /** Windowstart */
            windowStart?: string | null;
            /** Windowend */
            windowEnd?: string | null;
            /**
             * Shouldsavesite
             * @description Also save the site for reuse.
             * @default false
             */
            shouldSaveSite: boolean;
        };
        /** StopOrder */
        StopOrder: {
            /**
             * Stopids
             * @description Every stop of the run-sheet, once.
             */
            stopIds: string[];
        };
        /** StopState */
        StopState: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["StopStatus"];
            /** Arrivedat */
            arrivedAt: string | null;
            /** Deliveredat */
            deliveredAt: string | null;
            /** Failedat */
            failedAt: string | null;
            /**
             * Failurereason
             * @description Kept after a later delivery.
             */
            failureReason: string | null;
        };
        /**
         * StopStatus
         * @enum {string}
         */
        StopStatus: "pending" | "arrived" | "delivered" | "failed";
        /** StopSummary */
        StopSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["StopStatus"];
            /** Arrivedat */
            arrivedAt: string | null;
            /** Deliveredat */
            deliveredAt: string | null;
            /** Failedat */
            failedAt: string | null;
            /**
             * Failurereason
             * @description Kept after a later delivery.
             */
            failureReason: string | null;
            /** Consignmentno */
            consignmentNo: string | null;
            /** Items */
            items: string | null;
            /** Weightkg */
            weightKg: number | null;
            /** Sitename */
            siteName: string;
            /** Address */
            address: string;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Contactphone */
            contactPhone: string | null;
            /** Instructions */
            instructions: string | null;
            /** Windowstart */
            windowStart: string | null;
            /** Windowend */
            windowEnd: string | null;
            /**
             * Runsheetid
             * Format: uuid
             */
            runSheetId: string;
            /** Seq */
            seq: number;
            /** Revision */
            revision: number;
            /** Externalsource */
            externalSource: string | null;
            /** Externalreference */
            externalReference: string | null;
            /**
             * Removedat
             * @description Set if it was completed after its removal.
             */
            removedAt: string | null;
        };
        /** SyncItem */
        SyncItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Table */
            table: string;
            /**
             * Payload
             * @description Validated per item, by its table's schema.
             */
            payload?: unknown;
            /** Dependsonid */
            dependsOnId?: string | null;
        };
        /** SyncRequest */
        SyncRequest: {
            /** Items */
            items: components["schemas"]["SyncItem"][];
        };
        /** SyncResponse */
        SyncResponse: {
            /** Results */
            results: components["schemas"]["SyncResult"][];
            /** Vehicles */
            vehicles: components["schemas"]["VehicleState"][];
        };
        /** SyncResult */
        SyncResult: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Status */
            status: number;
            /** Code */
            code: string | null;
            /** Detail */
            detail: string | null;
        };
        /**
         * TimelineType
         * @enum {string}
         */
        TimelineType: "service" | "inspection" | "defect" | "report" | "camera";
        /** Today */
        Today: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Pretripssigned */
            preTripsSigned: number;
            /**
             * Pretripsexpected
             * @description One per shift that is active or starts today.
             */
            preTripsExpected: number;
            /**
             * Onroadcount
             * @description Active shifts.
             */
            onRoadCount: number;
            /** Outofservicecount */
            outOfServiceCount: number;
            /** Vehiclecount */
            vehicleCount: number;
            /** Missingpretrips */
            missingPreTrips: components["schemas"]["MissingPreTrip"][];
            /**
             * Skippedposttrips
             * @description Since the start of yesterday.
             */
            skippedPostTrips: components["schemas"]["SkippedPostTrip"][];
            /** Outofservicevehicles */
            outOfServiceVehicles: components["schemas"]["OutOfServiceVehicle"][];
            /**
             * Flaggedinspections
             * @description Since the start of yesterday.
             */
            flaggedInspections: components["schemas"]["InspectionSummary"][];
            /**
             * Urgentalerts
             * @description Open critical and fatigue alerts that outOfServiceVehicles does not cover.
             */
            urgentAlerts: components["schemas"]["UrgentAlert"][];
            /**
             * Otheralertcount
             * @description Open alerts that no list here covers.
             */
            otherAlertCount: number;
            /** Latestinspections */
            latestInspections: components["schemas"]["InspectionSummary"][];
        };
        /** TodayDeliveries */
        TodayDeliveries: {
            /** Runsheetcount */
            runSheetCount: number;
            /** Stopcount */
            stopCount: number;
            /** Deliveredcount */
            deliveredCount: number;
            /** Failedcount */
            failedCount: number;
            latestFailure: components["schemas"]["FailedStop"] | null;
        };
        /** TraccarAttributes */
        TraccarAttributes: {
            /**
             * Alarm
             * @description Comma-separated.
             */
            alarm?: string | null;
            /**
             * Odometer
             * @description Metres.
             */
            odometer?: number | null;
        };
        /** TraccarDevice */
        TraccarDevice: {
            /**
             * Uniqueid
             * @description The vehicle's telematics id.
             */
            uniqueId: string;
        };
        /** TraccarEvent */
        TraccarEvent: {
            /** Type */
            type: string;
            /**
             * Eventtime
             * Format: date-time
             */
            eventTime: string;
            /** @default {} */
            attributes: components["schemas"]["TraccarAttributes"];
        };
        /** TraccarEventForward */
        TraccarEventForward: {
            event: components["schemas"]["TraccarEvent"];
            position?: components["schemas"]["TraccarPosition"] | null;
            device: components["schemas"]["TraccarDevice"];
        };
        /** TraccarPosition */
        TraccarPosition: {
            /**
             * Devicetime
             * Format: date-time
             */
            deviceTime: string;
            /**
             * Fixtime
             * Format: date-time
             */
            fixTime: string;
            /** Valid */
            valid: boolean;
            /**
             * Outdated
             * @description A copied fix. Not sent by every version.
             * @default false
             */
            outdated: boolean;
            /** Latitude */
            latitude: number;
            /** Longitude */
            longitude: number;
            /**
             * Speed
             * @description Knots.
             * @default 0
             */
            speed: number;
            /**
             * Course
             * @default 0
             */
            course: number;
            /**
             * Accuracy
             * @description Metres; 0 when unknown.
             * @default 0
             */
            accuracy: number;
            /** Address */
            address?: string | null;
            /** @default {} */
            attributes: components["schemas"]["TraccarAttributes"];
        };
        /** TraccarPositionForward */
        TraccarPositionForward: {
            position: components["schemas"]["TraccarPosition"];
            device: components["schemas"]["TraccarDevice"];
        };
        /** TruckRoute */
        TruckRoute: {
            /**
             * Polyline
             * @description An encoded polyline of precision 6.
             */
            polyline: string;
            /** Distancekm */
            distanceKm: number;
            /** Durationseconds */
            durationSeconds: number;
            /** Steps */
            steps: components["schemas"]["RouteStep"][];
            /** @description What the route was computed for. */
            combination: components["schemas"]["RouteCombination"];
        };
        /** UrgentAlert */
        UrgentAlert: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["AlertKind"];
            /** Condition */
            condition: string;
            subjectType: components["schemas"]["AlertSubjectType"];
            /**
             * Subjectid
             * Format: uuid
             */
            subjectId: string;
            severity: components["schemas"]["AlertSeverity"];
            status: components["schemas"]["AlertStatus"];
            /** Title */
            title: string;
            /** Message */
            message: string;
            /** Dueat */
            dueAt: string | null;
            /**
             * Raisedat
             * Format: date-time
             */
            raisedAt: string;
            /** Acknowledgedat */
            acknowledgedAt: string | null;
            /** Resolvedat */
            resolvedAt: string | null;
            /** Inspectionid */
            inspectionId: string | null;
            /** Driverid */
            driverId: string | null;
            driver: components["schemas"]["PersonSummary"] | null;
        };
        /** UserCreate */
        UserCreate: {
            /** Name */
            name: string;
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Phone */
            phone?: string | null;
            /** Licenceno */
            licenceNo?: string | null;
            /** Licenceexpiry */
            licenceExpiry?: string | null;
            /** Basetimezone */
            baseTimeZone?: string | null;
            role: components["schemas"]["Role"];
        };
        /** UserDetail */
        UserDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["Role"];
            status: components["schemas"]["UserStatus"];
            /** Name */
            name: string;
            /**
             * Email
             * @description Null for a deleted user.
             */
            email: string | null;
            invitation: components["schemas"]["Invitation"] | null;
            mailProblem: components["schemas"]["MailProblem"] | null;
            /** Phone */
            phone: string | null;
            /** Licenceno */
            licenceNo: string | null;
            /** Licenceexpiry */
            licenceExpiry: string | null;
            /** Basetimezone */
            baseTimeZone: string | null;
            /** Timezone */
            timeZone: string;
            /** Lastsyncedat */
            lastSyncedAt: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Deletedat */
            deletedAt?: string | null;
            /** Islastadmin */
            isLastAdmin: boolean;
            /**
             * Shifts
             * @description The active shift, then the next planned ones.
             */
            shifts: components["schemas"]["UserShift"][];
            /**
             * Shiftcount
             * @description All active and upcoming shifts, listed or not.
             */
            shiftCount: number;
        };
        /** UserPage */
        UserPage: {
            /** Items */
            items: components["schemas"]["UserSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** UserShift */
        UserShift: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["ShiftStatus"];
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /** Regos */
            regos: string[];
        };
        /**
         * UserStatus
         * @enum {string}
         */
        UserStatus: "active" | "invited" | "deactivated" | "deleted";
        /** UserSummary */
        UserSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["Role"];
            status: components["schemas"]["UserStatus"];
            /** Name */
            name: string;
            /**
             * Email
             * @description Null for a deleted user.
             */
            email: string | null;
            invitation: components["schemas"]["Invitation"] | null;
            mailProblem: components["schemas"]["MailProblem"] | null;
        };
        /** UserUpdate */
        UserUpdate: {
            /** Name */
            name: string;
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Phone */
            phone?: string | null;
            /** Licenceno */
            licenceNo?: string | null;
            /** Licenceexpiry */
            licenceExpiry?: string | null;
            /** Basetimezone */
            baseTimeZone?: string | null;
        };
        /** ValidationErrorResponse */
        ValidationErrorResponse: {
            /** Code */
            code: string;
            /** Detail */
            detail: string;
            /**
             * Fields
             * @description Set for code validation_failed.
             * @default []
             */
            fields: components["schemas"]["FieldError"][];
        };
        /** Vehicle */
        Vehicle: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Rego */
            rego: string;
            type: components["schemas"]["VehicleType"];
            /** Make */
            make: string;
            /** Model */
            model: string;
            status: components["schemas"]["VehicleStatus"];
            /** Odometerkm */
            odometerKm: number;
            /** Regostate */
            regoState: string | null;
            /** Regoexpiry */
            regoExpiry: string | null;
            /** Heightm */
            heightM: number | null;
            /** Widthm */
            widthM: number | null;
            /** Lengthm */
            lengthM: number | null;
            /** Grossmasskg */
            grossMassKg: number | null;
            /** Nextservicekm */
            nextServiceKm: number | null;
            /** Nextservicedate */
            nextServiceDate: string | null;
            /** Telematicsid */
            telematicsId: string | null;
            /** Archivedat */
            archivedAt: string | null;
        };
        /** VehicleAvailability */
        VehicleAvailability: {
            vehicle: components["schemas"]["VehicleSummary"];
            problem: components["schemas"]["Problem"] | null;
        };
        /** VehicleCreate */
        VehicleCreate: {
            /** Rego */
            rego: string;
            type: components["schemas"]["VehicleType"];
            /** Make */
            make: string;
            /** Model */
            model: string;
            /** Regostate */
            regoState?: ("ACT" | "NSW" | "NT" | "QLD" | "SA" | "TAS" | "VIC" | "WA") | null;
            /** Regoexpiry */
            regoExpiry?: string | null;
            /** Heightm */
            heightM?: number | null;
            /** Widthm */
            widthM?: number | null;
            /** Lengthm */
            lengthM?: number | null;
            /** Grossmasskg */
            grossMassKg?: number | null;
            /** Nextservicekm */
            nextServiceKm?: number | null;
            /** Nextservicedate */
            nextServiceDate?: string | null;
            /** Telematicsid */
            telematicsId?: string | null;
            /**
             * Odometerkm
             * @default 0
             */
            odometerKm: number;
        };
        /** VehicleOverview */
        VehicleOverview: {
            vehicle: components["schemas"]["Vehicle"];
            /** Activeshifts */
            activeShifts: components["schemas"]["Shift"][];
            /** Plannedshifts */
            plannedShifts: components["schemas"]["AffectedShift"][];
            /** Opendefects */
            openDefects: components["schemas"]["KnownDefect"][];
        };
        /** VehiclePage */
        VehiclePage: {
            /** Items */
            items: components["schemas"]["Vehicle"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** VehicleReplacement */
        VehicleReplacement: {
            /**
             * Fromvehicleid
             * Format: uuid
             */
            fromVehicleId: string;
            /**
             * Tovehicleid
             * Format: uuid
             */
            toVehicleId: string;
        };
        /** VehicleState */
        VehicleState: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["VehicleStatus"];
        };
        /**
         * VehicleStatus
         * @enum {string}
         */
        VehicleStatus: "available" | "in_use" | "out_of_service";
        /** VehicleSummary */
        VehicleSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Rego */
            rego: string;
            type: components["schemas"]["VehicleType"];
            /** Make */
            make: string;
            /** Model */
            model: string;
            status: components["schemas"]["VehicleStatus"];
            /** Odometerkm */
            odometerKm: number;
        };
        /** VehicleSwap */
        VehicleSwap: {
            /**
             * Vehicleid
             * Format: uuid
             */
            vehicleId: string;
            /**
             * Trailerids
             * @default []
             */
            trailerIds: string[];
            /**
             * Id
             * Format: uuid
             * @description Idempotency key, generated by the client.
             */
            id: string;
            /**
             * Shiftid
             * Format: uuid
             */
            shiftId: string;
            /**
             * Swappedat
             * Format: date-time
             */
            swappedAt: string;
            /** Pretripids */
            preTripIds: string[];
            /** Endodometerkm */
            endOdometerKm?: number | null;
            /** Odometerkm */
            odometerKm?: number | null;
        };
        /** VehicleTimelinePage */
        VehicleTimelinePage: {
            /** Items */
            items: (components["schemas"]["ServiceEntry"] | components["schemas"]["InspectionEntry"] | components["schemas"]["DefectEntry"] | components["schemas"]["ReportEntry"] | components["schemas"]["CameraEntry"])[];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * VehicleType
         * @enum {string}
         */
        VehicleType: "rigid" | "prime_mover" | "trailer";
        /**
         * VehicleUpdate
         * @description Replaces a vehicle's details. Truck routing uses the dimensions, so they are bounded.
         */
        VehicleUpdate: {
            /** Rego */
            rego: string;
            type: components["schemas"]["VehicleType"];
            /** Make */
            make: string;
            /** Model */
            model: string;
            /** Regostate */
            regoState?: ("ACT" | "NSW" | "NT" | "QLD" | "SA" | "TAS" | "VIC" | "WA") | null;
            /** Regoexpiry */
            regoExpiry?: string | null;
            /** Heightm */
            heightM?: number | null;
            /** Widthm */
            widthM?: number | null;
            /** Lengthm */
            lengthM?: number | null;
            /** Grossmasskg */
            grossMassKg?: number | null;
            /** Nextservicekm */
            nextServiceKm?: number | null;
            /** Nextservicedate */
            nextServiceDate?: string | null;
            /** Telematicsid */
            telematicsId?: string | null;
        };
        /** VehicleUse */
        VehicleUse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            vehicle: components["schemas"]["VehicleSummary"];
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Endedat */
            endedAt: string | null;
            /** Startodometerkm */
            startOdometerKm: number | null;
            /** Endodometerkm */
            endOdometerKm: number | null;
        };
        /** WalkAroundCreate */
        WalkAroundCreate: {
            /**
             * Id
             * Format: uuid
             * @description Idempotency key, generated by the client.
             */
            id: string;
            kind: components["schemas"]["InspectionKind"];
            /** Shiftid */
            shiftId?: string | null;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /**
             * Signedat
             * Format: date-time
             */
            signedAt: string;
            /**
             * Clockoffsetms
             * @default 0
             */
            clockOffsetMs: number;
            /** Odometerkm */
            odometerKm?: number | null;
            /** Lat */
            lat?: number | null;
            /** Lng */
            lng?: number | null;
            /** Fittodrive */
            fitToDrive?: boolean | null;
            signature: components["schemas"]["Signature"];
            /** Inspections */
            inspections: components["schemas"]["InspectionCreate"][];
        };
        /** WalkAroundResult */
        WalkAroundResult: {
            /** Items */
            items: components["schemas"]["InspectionSummary"][];
        };
        /** WeekCopy */
        WeekCopy: {
            /** Copiedcount */
            copiedCount: number;
            /** Skipped */
            skipped: components["schemas"]["SkippedShift"][];
        };
        /** WeekCopyRequest */
        WeekCopyRequest: {
            /**
             * Weekstart
             * Format: date
             * @description The first day to fill, from the seven days before it.
             */
            weekStart: string;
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
    record_pings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PingBatch"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PingResponse"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_live_vehicles: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LiveFleet"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_alerts: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                severity?: components["schemas"]["AlertSeverity"][];
                kind?: components["schemas"]["AlertKind"][];
                status?: components["schemas"]["AlertStatus"][];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertPage"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_alert_counts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertCounts"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_alert: {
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
                "application/json": components["schemas"]["AlertUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Alert"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_audit_entries: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                subjectTable?: string | null;
                actorId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuditPage"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_audit_actors: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuditActorList"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    log_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LoginResponse"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_password_reset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    confirm_password_reset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetConfirmation"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LoginResponse"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refresh_access_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RefreshResponse"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    log_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_current_user: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CurrentUser"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChange"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CurrentUser"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_checklists: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChecklistList"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    publish_checklist: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChecklistDraft"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChecklistDetail"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_defects: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                vehicleId?: string | null;
                status?: components["schemas"]["DefectStatus"][];
                severity?: components["schemas"]["DefectSeverity"][];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DefectPage"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    report_defect: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DefectReportCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DefectReportResult"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_defect: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Defect"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_repair: {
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
                "application/json": components["schemas"]["RepairCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Defect"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_no_repair_needed: {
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
                "application/json": components["schemas"]["NoRepairNeededCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Defect"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    defer_defect: {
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
                "application/json": components["schemas"]["DeferralCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Defect"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_defect_report_options: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DefectReportOptions"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_arrival: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StopArrival"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StopState"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_failure: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StopFailure"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StopState"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_load_sheet: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoadSheetCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StopState"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_pod: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PodCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Pod"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_pod: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Pod"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_pod_signature: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/svg+xml": unknown;
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_diary: {
        parameters: {
            query?: {
                driverId?: string | null;
                from?: string | null;
                to?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Diary"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_activity: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ActivityChange"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DiaryEntry"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_driver_overview: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DriverOverview"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_drivers: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                search?: string | null;
                isOnShift?: boolean | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DriverPage"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_driver: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DriverProfile"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_driver_shifts: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DriverShifts"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_deletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeletionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_evidence_exports: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EvidenceExportPage"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_evidence_export: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EvidenceExportCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EvidenceExport"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_evidence_export: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/zip": unknown;
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_fleet_fatigue: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FleetFatigue"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_driver_fatigue: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DriverFatigue"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_breaches: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                driverId?: string | null;
                from?: string | null;
                /** @description Inclusive. */
                to?: string | null;
                includeRemoved?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BreachPage"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_liveness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthStatus"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_vehicle_template: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": unknown;
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    preview_vehicles: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_preview_vehicles"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportReport"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    import_vehicles: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_import_vehicles"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportReport"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_user_template: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": unknown;
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    preview_users: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_preview_users"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportReport"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    import_users: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_import_users"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportReport"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_stop_template: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": unknown;
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    preview_stops: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_preview_stops"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportReport"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    import_stops: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_import_stops"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportReport"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_inspections: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                search?: string | null;
                vehicleId?: string | null;
                driverId?: string | null;
                from?: string | null;
                to?: string | null;
                kind?: components["schemas"]["InspectionKind"][];
                result?: components["schemas"]["InspectionResult"][];
                isFlagged?: boolean | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InspectionPage"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submit_walk_around: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WalkAroundCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WalkAroundResult"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_inspection: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Inspection"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_inspection_signature: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/svg+xml": unknown;
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_external_shifts: {
        parameters: {
            query: {
                date: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ExternalShiftList"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_external_stop: {
        parameters: {
            query: {
                reference: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeliveryResult"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_external_stop: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ExternalStop"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeliveryResult"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancel_external_stop: {
        parameters: {
            query: {
                reference: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_external_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                photo_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/*": unknown;
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_external_vehicles: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                search?: string | null;
                status?: components["schemas"]["VehicleStatus"][];
                type?: components["schemas"]["VehicleType"][];
                isArchived?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ExternalVehicle_"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_external_defects: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ExternalDefect_"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    add_external_service_record: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ServiceRecordCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecordReceipt"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    propose_external_repair: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ExternalRepair"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecordReceipt"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_integrations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IntegrationList"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_integration: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["IntegrationInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Integration"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_integration: {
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
                "application/json": components["schemas"]["IntegrationInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Integration"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_integration: {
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
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    issue_api_key: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IssuedKey"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revoke_api_key: {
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
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_connection: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConnectionCheck"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_operator: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Operator"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_operator: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OperatorUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Operator"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_setup_progress: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SetupProgress"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_payroll: {
        parameters: {
            query: {
                from: string;
                /** @description Inclusive. */
                to: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Payroll"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_payroll: {
        parameters: {
            query: {
                from: string;
                /** @description Inclusive. */
                to: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": unknown;
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_pay_line: {
        parameters: {
            query: {
                from: string;
                /** @description Inclusive. */
                to: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PayLineDetail"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    approve_pay_lines: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PayApprovalCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    flag_pay_line: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PayFlagCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    enter_pay_distance: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PayDistanceCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_pay_rates: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PayRateList"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    add_pay_rate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PayRateInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PayRate"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_pay_rate: {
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
                "application/json": components["schemas"]["PayRateInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PayRate"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_pay_rate: {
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
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Readiness"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_pre_trip_kpi_records: {
        parameters: {
            query: {
                cursor?: string | null;
                limit?: number;
                /** @description Any day of the four-weekly period. */
                period: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PreTripKpiPage"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_repair_kpi_records: {
        parameters: {
            query: {
                cursor?: string | null;
                limit?: number;
                /** @description Any day of the four-weekly period. */
                period: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RepairKpiPage"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_service_kpi_records: {
        parameters: {
            query: {
                cursor?: string | null;
                limit?: number;
                /** @description Any day of the four-weekly period. */
                period: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ServiceKpiPage"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_diary_day_kpi_records: {
        parameters: {
            query: {
                cursor?: string | null;
                limit?: number;
                /** @description Any day of the four-weekly period. */
                period: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DiaryDayKpiPage"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_reports: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                status?: components["schemas"]["ReportStatus"][];
                type?: components["schemas"]["ReportType"][];
                vehicleId?: string | null;
                driverId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportPage"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submit_report: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_report: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    advance_report: {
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
                "application/json": components["schemas"]["ReportUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_route: {
        parameters: {
            query: {
                /** @description lat,lng */
                from: string;
                /** @description lat,lng */
                to: string;
                /** @description Selects the combination. Defaults to the caller's active shift. */
                shiftId?: string | null;
                /** @description The direction of travel at `from`, in degrees. */
                heading?: number | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TruckRoute"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    route_run_sheet: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RunSheet"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_run_sheets: {
        parameters: {
            query?: {
                date?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RunSheetList"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_run_sheet: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RunSheet"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    add_stop: {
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
                "application/json": components["schemas"]["StopCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RunSheet"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reorder_stops: {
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
                "application/json": components["schemas"]["StopOrder"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RunSheet"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_planned_distance: {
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
                "application/json": components["schemas"]["PlannedDistance"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RunSheet"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_stop: {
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
                "application/json": components["schemas"]["StopInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RunSheet"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_stop: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RunSheet"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_schedule: {
        parameters: {
            query: {
                from: string;
                /** @description Included in the range. */
                to: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Schedule"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_availability: {
        parameters: {
            query: {
                plannedStart: string;
                plannedEnd: string;
                /** @description The shift being edited. */
                shiftId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Availability"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_plan: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PlanCheckRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlanCheck"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    preview_week_copy: {
        parameters: {
            query: {
                /** @description The first day to fill, from the seven days before it. */
                weekStart: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WeekCopy"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    copy_week: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WeekCopyRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WeekCopy"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_shift: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShiftCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScheduledShift"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_scheduled_shift: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScheduledShift"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_shift: {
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
                "application/json": components["schemas"]["ShiftPlan"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScheduledShift"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    replace_vehicle: {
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
                "application/json": components["schemas"]["VehicleReplacement"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScheduledShift"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancel_shift: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScheduledShift"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    add_service_record: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ServiceRecordCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ServiceRecord"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    correct_service_record: {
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
                "application/json": components["schemas"]["ServiceDetails"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ServiceRecord"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_service_record: {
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
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    start_shift: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShiftStart"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shift"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    swap_vehicles: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VehicleSwap"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shift"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    close_shift: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShiftClose"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shift"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_shift_by_id: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShiftDetail"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    close_shift_as_manager: {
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
                "application/json": components["schemas"]["ManagerShiftClose"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShiftDetail"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_sites: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                search?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SitePage"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_site: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SiteInput"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Site"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_site: {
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
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sync_items: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SyncRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncResponse"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_rejected_item: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RejectedItem"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_camera_event: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CameraEvent"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_external_positions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ExternalPositionBatch"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PositionReceipt"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_external_camera_event: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ExternalCameraEvent"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecordReceipt"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_traccar_position: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TraccarPositionForward"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_traccar_event: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TraccarEventForward"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_today: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Today"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_today_deliveries: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TodayDeliveries"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upload_photo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_upload_photo"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Photo"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_photo: {
        parameters: {
            query?: {
                size?: components["schemas"]["PhotoSize"];
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/*": unknown;
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_users: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                search?: string | null;
                role?: components["schemas"]["Role"][];
                status?: components["schemas"]["UserStatus"] | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserPage"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_user: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserDetail"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_mail_status: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MailStatus"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_user: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserDetail"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_user: {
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
                "application/json": components["schemas"]["UserUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserDetail"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_user_role: {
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
                "application/json": components["schemas"]["RoleChange"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserDetail"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    resend_invitation: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserDetail"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deactivate_user: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserDetail"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reactivate_user: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserDetail"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_vehicles: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                search?: string | null;
                status?: components["schemas"]["VehicleStatus"][];
                type?: components["schemas"]["VehicleType"][];
                isArchived?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VehiclePage"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    register_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VehicleCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vehicle"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_vehicle: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vehicle"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_vehicle: {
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
                "application/json": components["schemas"]["VehicleUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vehicle"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_vehicle_overview: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VehicleOverview"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_vehicle_timeline: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                type?: components["schemas"]["TimelineType"][];
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VehicleTimelinePage"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_odometer: {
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
                "application/json": components["schemas"]["OdometerUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vehicle"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    archive_vehicle: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vehicle"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    restore_vehicle: {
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vehicle"];
                };
            };
            /** @description Invalid input */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ValidationErrorResponse"];
                };
            };
            /** @description Refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Failed; safe to retry */
            "5XX": {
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
