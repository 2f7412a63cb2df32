package dataexport

import (
	"archive/zip"
	"database/sql"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"log/slog"
	"path"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/csvfile"
	"crewline/internal/filestore"
	"crewline/internal/leave"
	"crewline/internal/model"
)

const ledgerBatchSize = 1000

// exporter writes one snapshot of an organization into output.
type exporter struct {
	tx     *gorm.DB
	actor  auth.Actor
	output *zip.Writer
}

func (e exporter) createEntry(name string, method uint16) (io.Writer, error) {
	return e.output.CreateHeader(&zip.FileHeader{Name: name, Method: method, Modified: e.actor.Now})
}

func (e exporter) createCSV(tableName string, titles ...string) (*csvfile.Writer, error) {
	entry, err := e.createEntry(tableName+".csv", zip.Deflate)
	if err != nil {
		return nil, err
	}
	writer := csvfile.NewWriter(entry)
	return writer, writer.WriteHeader(titles...)
}

func (e exporter) writeTables() error {
	for _, table := range tableExports {
		if err := e.writeTable(table); err != nil {
			return fmt.Errorf("export table %s: %w", table.name, err)
		}
	}
	return nil
}

func (e exporter) writeTable(table tableExport) error {
	arguments := map[string]any{"org": e.actor.OrgID, "actor": e.actor.MemberID}
	rows, err := e.tx.Raw("SELECT "+table.columns+" FROM "+table.name+" WHERE "+table.condition, arguments).Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	columns, err := rows.ColumnTypes()
	if err != nil {
		return err
	}
	titles, values, targets := make([]string, len(columns)), make([]any, len(columns)), make([]any, len(columns))
	for index, column := range columns {
		titles[index], targets[index] = column.Name(), &values[index]
	}
	writer, err := e.createCSV(table.name, titles...)
	if err != nil {
		return err
	}
	cells := make([]csvfile.Cell, len(columns))
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return err
		}
		for index, column := range columns {
			cells[index] = toCell(column, values[index])
		}
		if err := writer.Write(cells...); err != nil {
			return err
		}
	}
	return errors.Join(rows.Err(), writer.Flush())
}

func toCell(column *sql.ColumnType, value any) csvfile.Cell {
	switch typed := value.(type) {
	case nil:
		return csvfile.Cell{}
	case time.Time:
		if column.DatabaseTypeName() == "DATE" {
			return csvfile.Literal(typed.Format(time.DateOnly))
		}
		return toInstantCell(typed)
	case []byte:
		return csvfile.Text(string(typed))
	case string:
		if column.DatabaseTypeName() == "NUMERIC" {
			return csvfile.Literal(typed)
		}
		return csvfile.Text(typed)
	default:
		return csvfile.Literal(fmt.Sprint(typed))
	}
}

func toInstantCell(instant time.Time) csvfile.Cell {
	return csvfile.Literal(instant.UTC().Format(time.RFC3339))
}

func toIDCell(id *uuid.UUID) csvfile.Cell {
	if id == nil {
		return csvfile.Cell{}
	}
	return csvfile.Literal(id.String())
}

// writeLeaveLedger asks package leave for the rows, because yearly allowances and carry-over are derived and not stored.
func (e exporter) writeLeaveLedger() error {
	var memberIDs []uuid.UUID
	if err := e.tx.Model(&model.Member{}).Where("org_id = ?", e.actor.OrgID).Pluck("id", &memberIDs).Error; err != nil {
		return err
	}
	writer, err := e.createCSV("leave_ledger_entries",
		"member_id", "leave_type_id", "year", "kind", "entitled_change", "used_change", "request_id", "reason", "actor_id", "created_at")
	if err != nil {
		return err
	}
	for batch := range slices.Chunk(memberIDs, ledgerBatchSize) {
		entries, err := leave.LoadLedgerEntries(e.tx, e.actor, batch)
		if err != nil {
			return err
		}
		for _, entry := range entries {
			err := writer.Write(toIDCell(&entry.MemberID), toIDCell(&entry.LeaveTypeID), csvfile.Literal(strconv.Itoa(entry.Year)),
				csvfile.Text(string(entry.Kind)), csvfile.Literal(entry.EntitledChange.String()), csvfile.Literal(entry.UsedChange.String()),
				toIDCell(entry.RequestID), csvfile.Text(entry.Reason), toIDCell(entry.ActorID), toInstantCell(entry.CreatedAt))
			if err != nil {
				return err
			}
		}
	}
	return writer.Flush()
}

// writeReceipts names each image after its expense.
func (e exporter) writeReceipts(receipts *filestore.Store) error {
	var expenses []struct {
		ID          uuid.UUID
		ReceiptPath string
	}
	if err := e.tx.Model(&model.Expense{}).Where("org_id = ? AND receipt_path IS NOT NULL", e.actor.OrgID).Find(&expenses).Error; err != nil {
		return err
	}
	for _, expense := range expenses {
		content, err := receipts.ReadFile(expense.ReceiptPath)
		// A receipt that was replaced after the snapshot began has lost its old file.
		if errors.Is(err, fs.ErrNotExist) {
			slog.Warn("export skipped a missing receipt", "expenseId", expense.ID)
			continue
		}
		if err != nil {
			return err
		}
		entry, err := e.createEntry("receipts/"+expense.ID.String()+path.Ext(expense.ReceiptPath), zip.Store)
		if err != nil {
			return err
		}
		if _, err := entry.Write(content); err != nil {
			return err
		}
	}
	return nil
}
