// Package dataexport writes all of an organization's records and receipts into one zip archive.
package dataexport

import (
	"archive/zip"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"

	"github.com/klauspost/compress/flate"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/filestore"
)

// Service builds exports.
type Service struct {
	db       *gorm.DB
	receipts *filestore.Store
}

// NewService returns a Service that reads from db and receipts.
func NewService(db *gorm.DB, receipts *filestore.Store) *Service {
	return &Service{db: db, receipts: receipts}
}

// Archive is a finished export in a temporary file, which Close deletes.
type Archive struct {
	FileName string
	Size     int64
	file     *os.File
}

func (a *Archive) Read(buffer []byte) (int, error) { return a.file.Read(buffer) }

// Close deletes the temporary file.
func (a *Archive) Close() error {
	closeErr := a.file.Close()
	if err := os.Remove(a.file.Name()); !errors.Is(err, fs.ErrNotExist) {
		return errors.Join(closeErr, err)
	}
	return closeErr
}

// Export builds the archive on disk before anything is sent. Memory use is then independent of its
// size, a failure is a clean error, and a slow download holds no database connection.
func (s *Service) Export(ctx context.Context, actor auth.Actor) (*Archive, error) {
	if err := actor.RequireOwner(); err != nil {
		return nil, err
	}
	file, err := os.CreateTemp("", "crewline-export-*.zip")
	if err != nil {
		return nil, err
	}
	// An unlinked file stays readable while it is open, so a crash leaves no personal data behind.
	// Windows refuses to unlink an open file, and Close deletes it there.
	_ = os.Remove(file.Name())
	archive := &Archive{FileName: fmt.Sprintf("crewline-%s.zip", actor.Today()), file: file}
	if archive.Size, err = s.fillFile(ctx, actor, file); err != nil {
		return nil, errors.Join(err, archive.Close())
	}
	return archive, nil
}

// fillFile leaves file at its start and returns its size.
func (s *Service) fillFile(ctx context.Context, actor auth.Actor, file *os.File) (int64, error) {
	output := zip.NewWriter(file)
	output.RegisterCompressor(zip.Deflate, func(target io.Writer) (io.WriteCloser, error) {
		return flate.NewWriter(target, flate.BestSpeed)
	})
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		export := exporter{tx: tx, actor: actor, output: output}
		if err := export.writeTables(); err != nil {
			return err
		}
		if err := export.writeLeaveLedger(); err != nil {
			return err
		}
		return export.writeReceipts(s.receipts)
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return 0, err
	}
	if err := output.Close(); err != nil {
		return 0, err
	}
	size, err := file.Seek(0, io.SeekEnd)
	if err != nil {
		return 0, err
	}
	_, err = file.Seek(0, io.SeekStart)
	return size, err
}
