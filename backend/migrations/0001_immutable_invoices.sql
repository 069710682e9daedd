CREATE FUNCTION reject_invoice_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION 'Invoices are immutable: % is not allowed', TG_OP USING ERRCODE = 'restrict_violation';
END
$$;
--> statement-breakpoint
CREATE TRIGGER invoices_immutable
	BEFORE UPDATE OR DELETE OR TRUNCATE ON invoices
	FOR EACH STATEMENT EXECUTE FUNCTION reject_invoice_change();
