package memberimport

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"crewline/internal/model"
)

// field is the meaning of a column.
type field string

const (
	fieldEmail        field = "email"
	fieldName         field = "displayName"
	fieldFirstName    field = "firstName"
	fieldLastName     field = "lastName"
	fieldRole         field = "role"
	fieldTeam         field = "team"
	fieldManagerEmail field = "managerEmail"
	fieldHireDate     field = "hireDate"
	fieldEntitled     field = "entitled"
	fieldUsed         field = "used"
)

// The accepted spellings, in English, German and Spanish. They are compared through toLookupKey.
var (
	fieldsByTitle = indexByLookupKey(map[field][]string{
		fieldEmail: {
			"Email", "Email address", "Work email", "Employee email", "Mail", "E-Mail-Adresse", "Correo", "Correo electrónico",
		},
		fieldName:      {"Name", "Full name", "Display name", "Employee", "Employee name", "Mitarbeiter", "Nombre", "Nombre completo"},
		fieldFirstName: {"First name", "Given name", "Vorname"},
		fieldLastName:  {"Last name", "Surname", "Family name", "Nachname", "Apellido", "Apellidos"},
		fieldRole:      {"Role", "Rolle", "Rol"},
		fieldTeam:      {"Team", "Department", "Abteilung", "Equipo", "Departamento"},
		fieldManagerEmail: {
			"Manager email", "Manager's email", "Manager", "Reports to", "Supervisor email",
			"E-Mail der Führungskraft", "Führungskraft", "Vorgesetzter", "Correo del responsable", "Responsable",
		},
		fieldHireDate: {
			"Hire date", "Hired", "Date of hire", "Start date", "Joining date", "Eintrittsdatum", "Eintritt",
			"Fecha de contratación", "Fecha de alta", "Fecha de ingreso",
		},
	})

	balanceFieldsByWord = indexByLookupKey(map[field][]string{
		fieldEntitled: {"entitled", "entitled days", "days entitled", "entitlement", "allowance", "Anspruch", "asignados"},
		fieldUsed:     {"used", "used days", "days used", "taken", "genommen", "usados"},
	})

	rolesByName = indexByLookupKey(map[model.Role][]string{
		model.RoleEmployee: {"Employee", "Teammitglied", "Mitarbeiter", "Mitarbeiterin", "Mitarbeitende", "Empleado", "Empleada"},
		model.RoleManager:  {"Manager", "Managerin", "Führungskraft", "Responsable", "Gerente"},
		model.RoleHR:       {"HR", "HR admin", "HR administrator", "Human resources", "Personal", "Personalabteilung", "RR. HH."},
		model.RoleOwner:    {"Owner", "Inhaber", "Inhaberin", "Propietario", "Propietaria"},
	})

	monthsByName = indexByLookupKey(map[int][]string{
		1:  {"January", "Jan", "Januar", "Jänner", "enero", "ene"},
		2:  {"February", "Feb", "Februar", "febrero"},
		3:  {"March", "Mar", "März", "Mrz", "marzo"},
		4:  {"April", "Apr", "abril", "abr"},
		5:  {"May", "Mai", "mayo"},
		6:  {"June", "Jun", "Juni", "junio"},
		7:  {"July", "Jul", "Juli", "julio"},
		8:  {"August", "Aug", "agosto", "ago"},
		9:  {"September", "Sep", "Sept", "septiembre"},
		10: {"October", "Oct", "Oktober", "Okt", "octubre"},
		11: {"November", "Nov", "noviembre"},
		12: {"December", "Dec", "Dezember", "Dez", "diciembre", "dic"},
	})
)

func indexByLookupKey[Value comparable](spellingsByValue map[Value][]string) map[string]Value {
	index := map[string]Value{}
	for value, spellings := range spellingsByValue {
		for _, spelling := range spellings {
			index[toLookupKey(spelling)] = value
		}
	}
	return index
}

// toLookupKey keeps letters and digits only, in lower case and without accents.
func toLookupKey(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFD.String(text))
}
