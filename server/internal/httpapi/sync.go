package httpapi

import (
	"net/http"
	"strconv"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"evensay/server/internal/storage"
)

type syncGroupResponse struct {
	Devices []syncDeviceResponse `json:"devices"`
}

type syncDeviceResponse struct {
	FirstSeenAt string `json:"firstSeenAt"`
	LastSeenAt  string `json:"lastSeenAt"`
	IsCurrent   bool   `json:"isCurrent"`
}

type syncPageResponse struct {
	Records []syncRecordResponse `json:"records"`
	Cursor  string               `json:"cursor"`
	HasMore bool                 `json:"hasMore"`
}

type syncRecordResponse struct {
	ID         uuid.UUID `json:"id"`
	UpdatedAt  string    `json:"updatedAt"`
	Deleted    bool      `json:"deleted"`
	Ciphertext []byte    `json:"ciphertext"`
}

// adaptSyncHandler passes the request's validated Sync-Secret to handler.
func (a *api) adaptSyncHandler(
	handler func(http.ResponseWriter, *http.Request, storage.SyncSecret) error,
) http.HandlerFunc {
	return a.adaptHandler(func(w http.ResponseWriter, r *http.Request) error {
		secret, err := parseSyncSecret(r.Header.Get(syncSecretHeader))
		if err != nil {
			return err
		}
		return handler(w, r, secret)
	})
}

func (a *api) createSyncGroup(w http.ResponseWriter, r *http.Request, secret storage.SyncSecret) error {
	if err := a.store.CreateSyncGroup(r.Context(), secret, getDeviceID(r)); err != nil {
		return err
	}
	w.WriteHeader(http.StatusCreated)
	return nil
}

func (a *api) getSyncGroup(w http.ResponseWriter, r *http.Request, secret storage.SyncSecret) error {
	devices, err := a.store.ListSyncDevices(r.Context(), secret, getDeviceID(r))
	if err != nil {
		return err
	}
	response := syncGroupResponse{Devices: make([]syncDeviceResponse, len(devices))}
	for index, device := range devices {
		response.Devices[index] = syncDeviceResponse{
			FirstSeenAt: formatTimestamp(device.FirstSeenAt),
			LastSeenAt:  formatTimestamp(device.LastSeenAt),
			IsCurrent:   device.IsCurrent,
		}
	}
	a.writeJSON(w, http.StatusOK, response)
	return nil
}

func (a *api) deleteSyncGroup(w http.ResponseWriter, r *http.Request, secret storage.SyncSecret) error {
	if err := a.store.DeleteSyncGroup(r.Context(), secret); err != nil {
		return err
	}
	w.WriteHeader(http.StatusNoContent)
	return nil
}

func (a *api) putSyncRecord(w http.ResponseWriter, r *http.Request, secret storage.SyncSecret) error {
	collection := chi.URLParam(r, "collection")
	if err := validateCollection(collection); err != nil {
		return err
	}
	record, err := decodeSyncRecord(chi.URLParam(r, "id"), r.Body)
	if err != nil {
		return err
	}
	if err := a.store.PutSyncRecord(r.Context(), secret, collection, record); err != nil {
		return err
	}
	w.WriteHeader(http.StatusNoContent)
	return nil
}

func (a *api) listSyncRecords(w http.ResponseWriter, r *http.Request, secret storage.SyncSecret) error {
	collection := chi.URLParam(r, "collection")
	if err := validateCollection(collection); err != nil {
		return err
	}
	cursor, err := parseCursor(r.URL.Query().Get("since"))
	if err != nil {
		return err
	}
	page, err := a.store.ListSyncRecords(r.Context(), secret, getDeviceID(r), collection, cursor)
	if err != nil {
		return err
	}

	response := syncPageResponse{
		Records: make([]syncRecordResponse, len(page.Records)),
		Cursor:  strconv.FormatInt(page.Cursor, 10),
		HasMore: page.HasMore,
	}
	for index, record := range page.Records {
		response.Records[index] = syncRecordResponse{
			ID:         record.ID,
			UpdatedAt:  formatTimestamp(record.UpdatedAt),
			Deleted:    record.Deleted,
			Ciphertext: record.Ciphertext,
		}
	}
	a.writeJSON(w, http.StatusOK, response)
	return nil
}
