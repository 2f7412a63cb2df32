package httpapi

import (
	"bytes"
	"context"
	"fmt"

	"crewline/internal/expense"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func (s *Server) ListExpenses(ctx context.Context, request openapi.ListExpensesRequestObject) (openapi.ListExpensesResponseObject, error) {
	params := request.Params
	filter := expense.Filter{MemberID: params.MemberID, ProjectID: params.ProjectID, Status: convertEnum[model.ExpenseStatus](params.Status)}
	page, err := s.expenses.ListExpenses(ctx, getActor(ctx), filter, toPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListExpenses200JSONResponse{Items: mapSlice(page.Items, toExpenseResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) CreateExpense(ctx context.Context, request openapi.CreateExpenseRequestObject) (openapi.CreateExpenseResponseObject, error) {
	body := request.Body
	created, err := s.expenses.CreateExpense(ctx, getActor(ctx), body.ID, expense.Input{
		ProjectID: body.ProjectID, Amount: body.Amount, Currency: body.Currency, ConvertedAmount: body.ConvertedAmount, Date: body.Date,
		Category: model.ExpenseCategory(body.Category), Description: valueOrZero(body.Description), IsDraft: valueOrZero(body.Draft),
	})
	if err != nil {
		return nil, err
	}
	if created.IsReplay {
		return openapi.CreateExpense200JSONResponse(toExpenseDetailResponse(created.Record)), nil
	}
	return openapi.CreateExpense201JSONResponse(toExpenseDetailResponse(created.Record)), nil
}

func (s *Server) GetExpense(ctx context.Context, request openapi.GetExpenseRequestObject) (openapi.GetExpenseResponseObject, error) {
	detail, err := s.expenses.GetExpense(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetExpense200JSONResponse(toExpenseDetailResponse(detail)), nil
}

func (s *Server) UpdateExpense(ctx context.Context, request openapi.UpdateExpenseRequestObject) (openapi.UpdateExpenseResponseObject, error) {
	body := request.Body
	input := expense.Input{
		ProjectID: body.ProjectID, Amount: body.Amount, Currency: body.Currency, ConvertedAmount: body.ConvertedAmount, Date: body.Date,
		Category: model.ExpenseCategory(body.Category), Description: valueOrZero(body.Description), IsDraft: valueOrZero(body.Draft),
	}
	detail, err := s.expenses.UpdateExpense(ctx, getActor(ctx), request.ID, expense.Edit{Input: input, ID: body.EditID, LoadedAt: body.UpdatedAt})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateExpense200JSONResponse(toExpenseDetailResponse(detail)), nil
}

func (s *Server) DeleteExpense(ctx context.Context, request openapi.DeleteExpenseRequestObject) (openapi.DeleteExpenseResponseObject, error) {
	return openapi.DeleteExpense204Response{}, s.expenses.DeleteExpense(ctx, getActor(ctx), request.ID)
}

func (s *Server) SubmitExpense(ctx context.Context, request openapi.SubmitExpenseRequestObject) (openapi.SubmitExpenseResponseObject, error) {
	detail, err := s.expenses.SubmitExpense(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.SubmitExpense200JSONResponse(toExpenseDetailResponse(detail)), nil
}

func (s *Server) WithdrawExpense(ctx context.Context, request openapi.WithdrawExpenseRequestObject) (openapi.WithdrawExpenseResponseObject, error) {
	detail, err := s.expenses.WithdrawExpense(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.WithdrawExpense200JSONResponse(toExpenseDetailResponse(detail)), nil
}

func (s *Server) UploadReceipt(ctx context.Context, request openapi.UploadReceiptRequestObject) (openapi.UploadReceiptResponseObject, error) {
	content, err := readUpload(request.Body, expense.MaxReceiptBytes)
	if err != nil {
		return nil, err
	}
	detail, err := s.expenses.UploadReceipt(ctx, getActor(ctx), request.ID, content)
	if err != nil {
		return nil, err
	}
	return openapi.UploadReceipt200JSONResponse(toExpenseDetailResponse(detail)), nil
}

func (s *Server) GetReceipt(ctx context.Context, request openapi.GetReceiptRequestObject) (openapi.GetReceiptResponseObject, error) {
	content, err := s.expenses.GetReceipt(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	headers := openapi.GetReceipt200ResponseHeaders{ContentDisposition: fmt.Sprintf(`inline; filename="receipt-%s.jpg"`, request.ID)}
	return openapi.GetReceipt200ImageJpegResponse{Body: bytes.NewReader(content), Headers: headers}, nil
}

func (s *Server) DeleteReceipt(ctx context.Context, request openapi.DeleteReceiptRequestObject) (openapi.DeleteReceiptResponseObject, error) {
	detail, err := s.expenses.DeleteReceipt(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.DeleteReceipt200JSONResponse(toExpenseDetailResponse(detail)), nil
}

func (s *Server) ListOwedTotals(ctx context.Context, request openapi.ListOwedTotalsRequestObject) (openapi.ListOwedTotalsResponseObject, error) {
	owed, err := s.expenses.ListOwedTotals(ctx, getActor(ctx), toPageRequest(request.Params.Limit, request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return openapi.ListOwedTotals200JSONResponse{
		Items: mapSlice(owed.Items, toOwedTotalResponse), NextCursor: owed.NextCursor, Totals: mapSlice(owed.CurrencyTotals, toMoneyTotalResponse),
	}, nil
}

func (s *Server) ReimburseExpenses(ctx context.Context, request openapi.ReimburseExpensesRequestObject) (openapi.ReimburseExpensesResponseObject, error) {
	reimbursedCount, err := s.expenses.ReimburseExpenses(ctx, getActor(ctx), request.Body.ExpenseIds)
	if err != nil {
		return nil, err
	}
	return openapi.ReimburseExpenses200JSONResponse{ReimbursedCount: reimbursedCount}, nil
}
