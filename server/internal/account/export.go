package account

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
)

// exportQueries name their columns, which keeps hashes and mail tokens out of the export.
var exportQueries = map[string]string{
	"profile": `SELECT id, email, full_name, address, postcode, city, accepted_terms_at, created_at FROM users WHERE id = ?`,
	"sessions": `SELECT created_at, expires_at, token AS push_token, language
		FROM sessions LEFT JOIN push_devices ON session_id = id WHERE user_id = ? ORDER BY created_at`,
	"credits": `SELECT source, granted_at, expires_at, used_by_request_id FROM credits WHERE user_id = ? ORDER BY granted_at`,
	"requests": `SELECT id, parcel_id, office, requester_full_name, requester_address, requester_postcode, requester_city,
			reason, reason_text, lot_numbers, channel, status, mandate_version, created_at, sent_at, pdf AS form_pdf_base64
		FROM requests JOIN (SELECT request_id, translate(encode(pdf, 'base64'), E'\n', '') AS pdf FROM request_forms) AS forms ON request_id = id
		WHERE user_id = ? ORDER BY created_at`,
	"status_events": `SELECT request_id, from_status, to_status, source, occurred_at
		FROM status_events JOIN requests ON requests.id = request_id WHERE user_id = ? ORDER BY status_events.id`,
	"watches": `SELECT id, parcel_id, created_at FROM watches WHERE user_id = ? ORDER BY created_at`,
	"alerts": `SELECT watch_id, kind, change, is_read, alerts.created_at
		FROM alerts JOIN watches ON watches.id = watch_id WHERE user_id = ? ORDER BY alerts.created_at`,
	"purchases": `SELECT product_id, transaction_id, purchased_at, expires_at FROM purchases WHERE user_id = ? ORDER BY purchased_at`,
}

// Export returns the user's stored data: one array of rows for each kind.
func (s *Service) Export(ctx context.Context, userID uuid.UUID) (map[string]any, error) {
	document := map[string]any{"exported_at": s.Clock.Now()}
	for name, query := range exportQueries {
		var rows string
		db := s.DB.WithContext(ctx)
		if err := db.Raw("SELECT coalesce(json_agg(exported), '[]') FROM (?) AS exported", db.Raw(query, userID)).Scan(&rows).Error; err != nil {
			return nil, fmt.Errorf("export %s: %w", name, err)
		}
		document[name] = json.RawMessage(rows)
	}
	return document, nil
}
