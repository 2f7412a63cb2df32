package expense

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image/jpeg"
	"io/fs"
	"log/slog"
	"path"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/database"
	"crewline/internal/filestore"
	"crewline/internal/model"
)

// MaxReceiptBytes is the size limit of a receipt.
const MaxReceiptBytes = 1 << 20

const receiptExtension = ".jpg"

// GetReceiptVersion returns a text that differs for each stored image.
func GetReceiptVersion(receiptPath string) string {
	return strings.TrimSuffix(path.Base(receiptPath), receiptExtension)
}

// GetReceipt returns the JPEG of a claim that the actor may read.
func (s *Service) GetReceipt(ctx context.Context, actor auth.Actor, expenseID uuid.UUID) ([]byte, error) {
	expense, err := database.FetchOne[model.Expense](whereReadable(s.db.WithContext(ctx), actor, expenseID), "expense")
	if err != nil {
		return nil, err
	}
	if expense.ReceiptPath == nil {
		return nil, apperror.NotFound("receipt")
	}
	content, err := s.files.ReadFile(*expense.ReceiptPath)
	if errors.Is(err, fs.ErrNotExist) {
		slog.WarnContext(ctx, "the file of a receipt is absent", "path", *expense.ReceiptPath)
		return nil, apperror.NotFound("receipt")
	}
	return content, err
}

// UploadReceipt attaches content to the actor's claim. Sending the stored image again has no effect.
// An approved claim still takes its first receipt, which an offline queue may deliver after the decision.
func (s *Service) UploadReceipt(ctx context.Context, actor auth.Actor, expenseID uuid.UUID, content []byte) (Detail, error) {
	var previousPath *string
	detail, err := s.changeOwnExpense(ctx, actor, expenseID, func(tx *gorm.DB, expense model.Expense) error {
		if _, err := jpeg.DecodeConfig(bytes.NewReader(content)); err != nil {
			return errNotJPEG
		}
		storedContent, err := s.readStoredReceipt(expense)
		switch {
		case err != nil:
			return err
		case bytes.Equal(storedContent, content):
			return nil
		case storedContent != nil && isApproved(expense):
			return errReceiptLocked
		}
		previousPath, expense.ReceiptPath = expense.ReceiptPath, new(filestore.NewPath(actor.OrgID, receiptExtension))
		if err := saveExpense(tx, actor, expense); err != nil {
			return err
		}
		// The file is durable before the commit. It stays if the commit reports an error, since the commit may have been applied.
		if err := s.files.WriteFile(*expense.ReceiptPath, content); err != nil {
			return fmt.Errorf("write receipt: %w", err)
		}
		return nil
	})
	if err == nil {
		s.removeReceiptFile(ctx, previousPath)
	}
	return detail, err
}

// DeleteReceipt removes the receipt, if any, of the actor's claim.
func (s *Service) DeleteReceipt(ctx context.Context, actor auth.Actor, expenseID uuid.UUID) (Detail, error) {
	var previousPath *string
	detail, err := s.changeOwnExpense(ctx, actor, expenseID, func(tx *gorm.DB, expense model.Expense) error {
		if expense.ReceiptPath == nil {
			return nil
		}
		if isApproved(expense) {
			return errReceiptLocked
		}
		previousPath, expense.ReceiptPath = expense.ReceiptPath, nil
		return saveExpense(tx, actor, expense)
	})
	if err == nil {
		s.removeReceiptFile(ctx, previousPath)
	}
	return detail, err
}

// readStoredReceipt returns nil when expense has no receipt or its file is absent.
func (s *Service) readStoredReceipt(expense model.Expense) ([]byte, error) {
	if expense.ReceiptPath == nil {
		return nil, nil
	}
	content, err := s.files.ReadFile(*expense.ReceiptPath)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, nil
	}
	return content, err
}

// removeReceiptFile runs after the commit that dropped receiptPath, so a failure is only logged.
func (s *Service) removeReceiptFile(ctx context.Context, receiptPath *string) {
	if receiptPath == nil {
		return
	}
	if err := s.files.RemoveFile(*receiptPath); err != nil {
		slog.ErrorContext(ctx, "cannot remove the file of a receipt", "path", *receiptPath, "error", err)
	}
}
