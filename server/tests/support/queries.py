from sqlalchemy import event


def count_queries(context, action):
    statements = []

    def record_statement(*arguments):
        statements.append(arguments)

    event.listen(context.runtime.engine, "before_cursor_execute", record_statement)
    action()
    event.remove(context.runtime.engine, "before_cursor_execute", record_statement)
    return len(statements)
