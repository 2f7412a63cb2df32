package expense

import (
	"errors"
	"path"
	"time"

	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/filestore"
	"crewline/internal/model"
)

// unreferencedReceiptRetention is far longer than an upload, whose file precedes the row that refers to it.
const unreferencedReceiptRetention = 7 * 24 * time.Hour

// RemoveUnreferencedReceipts is the scheduled job that deletes the old receipt files to which no claim refers.
// A crash leaves one between the write of a file and its commit, or between a commit and the removal of a file.
func RemoveUnreferencedReceipts(tx *gorm.DB, actor auth.Actor, files *filestore.Store) error {
	oldPaths, err := files.ListFilesModifiedBefore(actor.OrgID, actor.Now.Add(-unreferencedReceiptRetention))
	if err != nil || len(oldPaths) == 0 {
		return err
	}
	var referencedPaths []string
	err = tx.Model(&model.Expense{}).Where("org_id = ? AND receipt_path IS NOT NULL", actor.OrgID).Pluck("receipt_path", &referencedPaths).Error
	if err != nil {
		return err
	}
	isReferenced := make(map[string]bool, len(referencedPaths))
	for _, receiptPath := range referencedPaths {
		isReferenced[receiptPath] = true
	}
	var failures []error
	for _, oldPath := range oldPaths {
		if path.Ext(oldPath) == receiptExtension && !isReferenced[oldPath] {
			failures = append(failures, files.RemoveFile(oldPath))
		}
	}
	return errors.Join(failures...)
}
